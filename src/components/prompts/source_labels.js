import Compass from 'lucide-react-native/icons/compass';
import Newspaper from 'lucide-react-native/icons/newspaper';
import {addCalendarDays, formatLongDate} from '../../utils/dates';
import {SOURCE_NAMES} from '../../utils/prompt_sources';

export const SOURCE_LABELS = {
  guided: {
    title: SOURCE_NAMES.guided,
    icon: Compass,
    formatOverline: formatLongDate,
    emptyDayMessage: 'Try again in a little while, or choose another day.',
    emptyArchiveMessage: 'Answer a prompt and it will be kept here.',
  },
  yesterday: {
    title: SOURCE_NAMES.yesterday,
    icon: Newspaper,
    formatOverline: (date, today) =>
      `Stories from ${formatLongDate(addCalendarDays(date, -1), today)}`,
    emptyDayMessage:
      'No stories have been gathered for it. Try again later, or choose another day.',
    emptyArchiveMessage: 'Write about a story and it will be kept here.',
  },
};

import {formatLongDate} from '../utils/dates';
import {SOURCE_NAMES} from '../utils/prompt_sources';

function formatCredit({publisher, author, licence, url}) {
  return [author, publisher, licence, url].filter(Boolean).join(' · ');
}

/** Returns what an export prints above `entry`, as a list of `{role, text}`. */
export function getEntryHeading({kind, date, title, prompt}) {
  const attribution = prompt?.storyAttribution;
  return [
    {role: 'title', text: title},
    {
      role: 'date',
      text: [formatLongDate(date), SOURCE_NAMES[kind]]
        .filter(Boolean)
        .join(' · '),
    },
    {role: 'prompt', text: prompt?.text},
    {role: 'story', text: prompt?.storySummary},
    {role: 'story', text: attribution && formatCredit(attribution)},
  ].filter(({text}) => text);
}

import {addMonths} from 'date-fns/addMonths';
import {getISODay} from 'date-fns/getISODay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getWrittenDates} from '../../database/queries/library_queries';
import {useJournalQuery} from '../../stores/use_journal_query';
import {SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {
  addCalendarDays,
  formatCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/dates';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {DayButton, WeekdayRow, WeekRow} from './calendar_parts';

// Six weeks hold any month, and keep the height constant between months.
const WEEK_COUNT = 6;

const getMonthStart = date => `${date.slice(0, 7)}-01`;

/** Returns six weeks of dates, from the Monday on or before `monthStart`. */
function getWeeks(monthStart) {
  const firstOffset = 1 - getISODay(parseCalendarDate(monthStart));
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: 7}, (_day, dayIndex) =>
      addCalendarDays(monthStart, firstOffset + weekIndex * 7 + dayIndex),
    ),
  );
}

/** A month of days, with a dot under each that has writing. */
export function MonthCalendar({today, onSelectDate}) {
  const latestMonthStart = getMonthStart(today);
  const [monthStart, setMonthStart] = useState(latestMonthStart);
  const weeks = getWeeks(monthStart);
  const {data: writtenDates} = useJournalQuery(
    useCallback(
      session =>
        getWrittenDates(session, monthStart, addCalendarDays(monthStart, 30)),
      [monthStart],
    ),
  );

  function renderStepButton(label, icon, monthCount) {
    const target = toCalendarDate(
      addMonths(parseCalendarDate(monthStart), monthCount),
    );
    return (
      <IconButton
        label={label}
        icon={icon}
        disabled={monthCount > 0 && monthStart >= latestMonthStart}
        onPress={() =>
          setMonthStart(target > latestMonthStart ? latestMonthStart : target)
        }
      />
    );
  }

  const renderDate = date =>
    getMonthStart(date) === monthStart && (
      <DayButton
        date={date}
        today={today}
        hasWriting={writtenDates?.has(date)}
        onPress={onSelectDate}
      />
    );

  return (
    <View>
      <View style={styles.navigation}>
        {renderStepButton('Previous year', ChevronsLeft, -12)}
        {renderStepButton('Previous month', ChevronLeft, -1)}
        <Text
          variant="name"
          isScaleLimited
          aria-live="polite"
          style={styles.month}>
          {formatCalendarDate(monthStart, 'MMMM yyyy')}
        </Text>
        {renderStepButton('Next month', ChevronRight, 1)}
        {renderStepButton('Next year', ChevronsRight, 12)}
      </View>
      <WeekdayRow dates={weeks[0]} />
      {weeks.map(week => (
        <WeekRow
          key={week[0]}
          dates={week}
          renderDate={renderDate}
          style={styles.days}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.sm,
  },
  month: {flex: 1, textAlign: 'center'},
  days: {minHeight: TOUCH_TARGET, marginTop: SPACING.xs},
});

import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {getWrittenDates} from '../../database/queries/library_queries';
import {useJournalQuery} from '../../stores/use_journal_query';
import {SPACING} from '../../theme/tokens';
import {addCalendarDays} from '../../utils/dates';
import {DayButton, WeekdayRow, WeekRow} from './calendar_parts';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** The seven days that end with `today`. */
export function WeekStrip({today, onSelectDate}) {
  const dates = DAY_OFFSETS.map(offset => addCalendarDays(today, offset));
  const [firstDate] = dates;
  const {data: writtenDates} = useJournalQuery(
    useCallback(
      session => getWrittenDates(session, firstDate, today),
      [firstDate, today],
    ),
  );
  return (
    <View style={styles.strip}>
      <WeekdayRow dates={dates} />
      <WeekRow
        dates={dates}
        renderDate={date => (
          <DayButton
            date={date}
            today={today}
            hasWriting={writtenDates?.has(date)}
            onPress={onSelectDate}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {paddingHorizontal: 6, paddingTop: SPACING.xs},
});

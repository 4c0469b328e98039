import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, TOUCH_TARGET} from '../../theme/tokens';
import {formatCalendarDate, formatLongDate} from '../../utils/dates';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

function WeekdayInitial({date}) {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      variant="caption"
      tone="textSecondary"
      isScaleLimited
      style={styles.initial}>
      {formatCalendarDate(date, 'EEEEE')}
    </Text>
  );
}

/** Seven equal columns; `renderDate` fills the column of each of `dates`. */
export function WeekRow({dates, renderDate, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.week, style]}>
      {dates.map(date => (
        <View key={date} style={styles.column}>
          {renderDate(date)}
        </View>
      ))}
    </View>
  );
}

/** The initials of the weekdays of `dates`, above rows of DayButtons. */
export function WeekdayRow({dates}) {
  return (
    <WeekRow
      dates={dates}
      renderDate={date => <WeekdayInitial date={date} />}
    />
  );
}

/** A day of the week strip or the calendar. Days after `today` are disabled. */
export function DayButton({date, today, hasWriting, onPress}) {
  const styles = useStyles();
  const isToday = date === today;
  const label = [
    isToday && 'Today',
    formatLongDate(date, today),
    hasWriting && 'has writing',
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={date > today}
      onPress={() => onPress(date)}
      style={styles.day}>
      <View style={[styles.circle, isToday && styles.accent]}>
        <Text
          variant="label"
          tone={isToday ? 'onAccent' : 'text'}
          isScaleLimited>
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={[styles.dot, hasWriting && styles.accent]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colours => ({
  week: {flexDirection: 'row'},
  column: {flex: 1},
  initial: {fontSize: 11, textAlign: 'center'},
  day: {minHeight: TOUCH_TARGET, alignItems: 'center', gap: 3, paddingTop: 2},
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  dot: {width: 4, height: 4, borderRadius: RADII.pill},
  accent: {backgroundColor: colours.accent},
}));

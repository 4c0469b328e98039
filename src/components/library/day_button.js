import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII, TOUCH_TARGET} from '../../theme/tokens';
import {formatCalendarDate, formatLongDate} from '../../utils/dates';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

const MAX_FONT_SCALE = 1.3;

/** The initial of the weekday of `date`, above a column of DayButtons. */
export function WeekdayInitial({date}) {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      variant="caption"
      tone="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.initial}>
      {formatCalendarDate(date, 'EEEEE')}
    </Text>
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={[styles.dot, hasWriting && styles.accent]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colours => ({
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

import {
  addDays,
  addMonths,
  clamp,
  endOfDay,
  format,
  isSameDay,
  isSameMonth,
  set,
  startOfDay,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import {useState} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useSystemColours} from '../system_colours';

const CELL_SIZE = 44;
// Six weeks hold any month, so the height is constant.
const CELL_COUNT = 42;

/** Takes the props of an inline react-native-date-picker in 'date' mode. */
export default function DatePicker({
  date,
  minimumDate = new Date(1900, 0, 1),
  maximumDate = new Date(2100, 0, 1),
  onDateChange,
  theme,
  style,
  testID,
}) {
  const colours = useSystemColours(theme);
  const [browsedMonth, setBrowsedMonth] = useState(null);
  const month = browsedMonth ?? date;
  const range = {start: minimumDate, end: maximumDate};
  const firstDay = startOfWeek(startOfMonth(month), {weekStartsOn: 1});
  const days = Array.from({length: CELL_COUNT}, (_, index) =>
    addDays(firstDay, index),
  );

  function selectDay(day) {
    const time = {hours: date.getHours(), minutes: date.getMinutes()};
    onDateChange?.(clamp(set(day, time), range));
    setBrowsedMonth(null);
  }

  function renderStepButton(label, Icon, monthCount) {
    const targetMonth = clamp(addMonths(month, monthCount), range);
    return (
      <Cell
        label={label}
        disabled={isSameMonth(targetMonth, month)}
        onPress={() => setBrowsedMonth(targetMonth)}>
        <Icon size={20} color={colours.accent} />
      </Cell>
    );
  }

  function renderDay(day) {
    if (!isSameMonth(day, month)) {
      return <View key={day} style={styles.cell} />;
    }
    const isSelected = isSameDay(day, date);
    const color = isSelected ? colours.surface : colours.text;
    return (
      <Cell
        key={day}
        label={format(day, 'd MMMM yyyy')}
        aria-pressed={isSelected}
        disabled={endOfDay(day) < minimumDate || startOfDay(day) > maximumDate}
        style={isSelected && {backgroundColor: colours.accent}}
        onPress={() => selectDay(day)}>
        <Text style={[styles.day, {color}]}>{day.getDate()}</Text>
      </Cell>
    );
  }

  return (
    <View
      role="group"
      aria-label="Calendar"
      testID={testID}
      style={[styles.calendar, style]}>
      <View style={styles.grid}>
        {renderStepButton('Previous year', ChevronsLeft, -12)}
        {renderStepButton('Previous month', ChevronLeft, -1)}
        <Text aria-live="polite" style={[styles.month, {color: colours.text}]}>
          {format(month, 'MMMM yyyy')}
        </Text>
        {renderStepButton('Next month', ChevronRight, 1)}
        {renderStepButton('Next year', ChevronsRight, 12)}
        {days.slice(0, 7).map(day => (
          <Text
            key={day}
            aria-hidden
            style={[styles.weekday, {color: colours.textSecondary}]}>
            {format(day, 'EEE')}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

function Cell({label, style, ...pressableProps}) {
  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={label}
      style={({pressed}) => [
        styles.cell,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {alignItems: 'center'},
  grid: {
    width: 7 * CELL_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: CELL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: {opacity: 0.35},
  month: {
    width: 3 * CELL_SIZE,
    textAlign: 'center',
    fontFamily: 'Inter-SemiBold',
    fontSize: 15,
  },
  weekday: {
    width: CELL_SIZE,
    paddingVertical: 4,
    textAlign: 'center',
    fontFamily: 'Inter-Medium',
    fontSize: 12,
  },
  day: {fontFamily: 'Inter-Regular', fontSize: 16},
});

import {endOfDay} from 'date-fns/endOfDay';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../../theme/theme';
import {parseCalendarDate, toCalendarDate} from '../../../utils/dates';
import {FIRST_PROMPT_DATE} from '../../../utils/prompt_sources';
import {useServices} from '../../../utils/services_context';
import {Button} from '../../controls/button';
import {Sheet, useCloseSheet} from '../sheet';

/** Payload: `{date, today}`. Resolves to the selected calendar date. */
export function PromptDateSheet({payload: {date, today}}) {
  const {DatePicker} = useServices().views;
  const theme = useTheme();
  const closeSheet = useCloseSheet();
  const [selectedDate, setSelectedDate] = useState(parseCalendarDate(date));
  // A device clock that was reset must not invert the range.
  const firstDate = today < FIRST_PROMPT_DATE ? today : FIRST_PROMPT_DATE;
  const footer = (
    <Button
      label="Show prompts"
      onPress={() => closeSheet(toCalendarDate(selectedDate))}
    />
  );
  return (
    <Sheet title="Choose a day" footer={footer} gestureEnabled={false}>
      <DatePicker
        testID="prompt-date-picker"
        mode="date"
        theme={theme.name}
        date={selectedDate}
        minimumDate={parseCalendarDate(firstDate)}
        maximumDate={endOfDay(parseCalendarDate(today))}
        onDateChange={setSelectedDate}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStores} from '../../../stores/stores_context';
import {useTheme} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';
import {
  formatLongDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../../utils/dates';
import {useServices} from '../../../utils/services_context';
import {MAX_TITLE_LENGTH} from '../../../utils/validation';
import {Button} from '../../controls/button';
import {Row} from '../../controls/row';
import {Section} from '../../controls/section';
import {TextField} from '../../controls/text_field';
import {Sheet, useCloseSheet} from '../sheet';

const RESPONSE_DATE_NOTE = 'A reflection keeps the date of its prompt.';

/** Edits the entry's title and date. Dismissing the sheet saves them too. */
export const EntryDetailsSheet = observer(function EntryDetailsSheetView({
  payload: {openEntry},
}) {
  const {DatePicker} = useServices().views;
  const {today} = useStores().lifecycle;
  const theme = useTheme();
  const closeSheet = useCloseSheet();
  const [initialEntry] = useState(openEntry.entry);
  const [title, setTitle] = useState(initialEntry.title ?? '');
  const [date, setDate] = useState(initialEntry.date);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isDateFixed = openEntry.prompt !== null;

  async function saveChanges() {
    // An untouched field is left out, in case another device has changed it.
    const changes = {
      ...(title !== (initialEntry.title ?? '') && {title}),
      ...(date !== initialEntry.date && {date}),
    };
    return (
      Object.keys(changes).length === 0 || openEntry.updateDetails(changes)
    );
  }

  async function handleDone() {
    if (await saveChanges()) {
      closeSheet(true);
    }
  }

  function toggleDatePicker() {
    Keyboard.dismiss();
    setIsPickingDate(!isPickingDate);
  }

  return (
    <Sheet
      title="Title and date"
      gestureEnabled={!isPickingDate}
      onClose={isSaved => isSaved === true || saveChanges()}
      footer={<Button label="Done" onPress={handleDone} />}>
      <TextField
        label="Title"
        placeholder="Give this entry a title"
        defaultValue={initialEntry.title ?? ''}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={handleDone}
      />
      <Section footer={isDateFixed && RESPONSE_DATE_NOTE}>
        <Row
          label="Date"
          detail={formatLongDate(date, today)}
          trailingIcon={isPickingDate ? ChevronUp : ChevronDown}
          aria-expanded={isDateFixed ? undefined : isPickingDate}
          onPress={isDateFixed ? undefined : toggleDatePicker}
        />
        {isPickingDate && (
          <View style={styles.picker}>
            <DatePicker
              mode="date"
              theme={theme.name}
              date={parseCalendarDate(date)}
              maximumDate={new Date()}
              onDateChange={value => setDate(toCalendarDate(value))}
            />
          </View>
        )}
      </Section>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  picker: {alignItems: 'center', paddingVertical: SPACING.sm},
});

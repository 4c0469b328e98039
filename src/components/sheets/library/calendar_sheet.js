import {observer} from 'mobx-react';
import {useStores} from '../../../stores/stores_context';
import {chooseDayEntry} from '../../library/choose_day_entry';
import {MonthCalendar} from '../../library/month_calendar';
import {Sheet, useCloseSheet} from '../sheet';

/** Resolves as chooseDayEntry does. Cancelling a day's list returns to the calendar. */
export const CalendarSheet = observer(function CalendarSheetView() {
  const stores = useStores();
  const closeSheet = useCloseSheet();

  async function selectDate(date) {
    const choice = await chooseDayEntry(stores, date);
    if (choice) {
      closeSheet(choice);
    }
  }

  return (
    <Sheet title="Calendar">
      <MonthCalendar today={stores.lifecycle.today} onSelectDate={selectDate} />
    </Sheet>
  );
});

import {observer} from 'mobx-react';
import {useStores} from '../../../stores/stores_context';
import {MonthCalendar} from '../../library/month_calendar';
import {Sheet, useCloseSheet} from '../sheet';

/** Resolves to the selected calendar date. */
export const CalendarSheet = observer(function CalendarSheetView() {
  const {lifecycle} = useStores();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title="Calendar">
      <MonthCalendar today={lifecycle.today} onSelectDate={closeSheet} />
    </Sheet>
  );
});

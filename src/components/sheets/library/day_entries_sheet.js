import SquarePen from 'lucide-react-native/icons/square-pen';
import {useStores} from '../../../stores/stores_context';
import {formatLongDate} from '../../../utils/dates';
import {EntryCard} from '../../cells/entry_card';
import {Button} from '../../controls/button';
import {Sheet, useCloseSheet} from '../sheet';

/** Payload: `{date, entries}`. Resolves to `{entryId}` or `{date}` for a new entry. */
export function DayEntriesSheet({payload}) {
  const {today} = useStores().lifecycle;
  const closeSheet = useCloseSheet();
  const footer = (
    <Button
      label="New page for this day"
      icon={SquarePen}
      variant="secondary"
      onPress={() => closeSheet({date: payload.date})}
    />
  );
  return (
    <Sheet title={formatLongDate(payload.date, today)} footer={footer}>
      {payload.entries.map(entry => (
        <EntryCard
          key={entry.id}
          entry={entry}
          today={today}
          onPress={() => closeSheet({entryId: entry.id})}
        />
      ))}
    </Sheet>
  );
}

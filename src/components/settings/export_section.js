import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useStores} from '../../stores/stores_context';
import {Row} from '../controls/row';
import {Section} from '../controls/section';
import {showSheet} from '../sheets/show_sheet';

export function ExportSection() {
  const {exports: store} = useStores();
  const [isPicking, setIsPicking] = useState(false);

  async function restoreBackup() {
    setIsPicking(true);
    const file = await store.pickBackup();
    setIsPicking(false);
    if (file) {
      await showSheet('restore', {file});
      // The next launch clears a copy that cannot be removed now.
      await file.release().catch(() => {});
    }
  }

  return (
    <Section title="Export and backup">
      <Row
        icon={Share}
        label="Export all"
        detail="As PDF or plain text"
        onPress={() => showSheet('export')}
      />
      <Row
        icon={Archive}
        label="Back up"
        detail="Save your whole journal as one file"
        onPress={() => showSheet('backup')}
      />
      <Row
        icon={ArchiveRestore}
        label="Restore"
        detail={isPicking ? 'Opening…' : 'Add a backup to this journal'}
        disabled={isPicking}
        onPress={restoreBackup}
      />
    </Section>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStores} from '../../stores/stores_context';
import {Row} from '../controls/row';
import {Section} from '../controls/section';

export function ExportSection() {
  const {exports: store} = useStores();
  const [isPicking, setIsPicking] = useState(false);

  async function restore() {
    setIsPicking(true);
    const file = await store.pickBackup();
    setIsPicking(false);
    if (file) {
      await SheetManager.show('restore', {payload: {file}});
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
        onPress={() => SheetManager.show('export')}
      />
      <Row
        icon={Archive}
        label="Back up"
        detail="Save your whole journal as one file"
        onPress={() => SheetManager.show('backup')}
      />
      <Row
        icon={ArchiveRestore}
        label="Restore"
        detail={isPicking ? 'Opening…' : 'Add a backup to this journal'}
        disabled={isPicking}
        onPress={restore}
      />
    </Section>
  );
}

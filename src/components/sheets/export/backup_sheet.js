import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useStores} from '../../../stores/stores_context';
import {Button} from '../../controls/button';
import {Row} from '../../controls/row';
import {Section} from '../../controls/section';
import {useCloseSheet} from '../sheet';
import {BackupDamage} from './backup_damage';
import {ExportFailure} from './export_failure';
import {JobProgress} from './job_progress';
import {JobSheet} from './job_sheet';

export const BackupSheet = observer(function BackupSheet() {
  const {exports: store} = useStores();
  const closeSheet = useCloseSheet();
  const [damageByTable, setDamageByTable] = useState(null);

  async function createBackup() {
    const result = await store.backUp();
    if (result && Object.keys(result.damageByTable).length > 0) {
      setDamageByTable(result.damageByTable);
    } else if (result) {
      closeSheet();
    }
  }

  if (damageByTable) {
    return (
      <JobSheet
        title="Back up"
        footer={<Button label="Done" onPress={() => closeSheet()} />}>
        <BackupDamage damageByTable={damageByTable} />
      </JobSheet>
    );
  }

  return (
    <JobSheet
      title="Back up"
      footer={
        !store.isRunning && (
          <Button label="Create backup" onPress={createBackup} />
        )
      }>
      <ExportFailure errorCode={store.errorCode} />
      {store.isRunning ? (
        <JobProgress label="Backing up your journal" onCancel={store.reset} />
      ) : (
        <Section>
          <Row
            icon={Archive}
            label="Your whole journal in one file"
            detail="Every page and folder, with Trash, earlier versions and your paper settings."
          />
          <Row
            icon={Smartphone}
            label="Ready for another device"
            detail="Restore it in Dayleaf on any iPhone, iPad or Android device."
          />
          <Row
            icon={KeyRound}
            label="Keep it somewhere private"
            detail="The file has no password, so anyone who has it can read it."
          />
        </Section>
      )}
    </JobSheet>
  );
});

import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react';
import {useStores} from '../../../stores/stores_context';
import {Button} from '../../controls/button';
import {Row} from '../../controls/row';
import {Section} from '../../controls/section';
import {useCloseSheet} from '../sheet';
import {ExportFailure} from './export_failure';
import {JobProgress} from './job_progress';
import {JobSheet} from './job_sheet';

export const BackupSheet = observer(function BackupSheet() {
  const {exports: store} = useStores();
  const closeSheet = useCloseSheet();

  async function createBackup() {
    if (await store.backUp()) {
      closeSheet();
    }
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

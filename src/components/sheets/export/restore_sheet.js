import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useStores} from '../../../stores/stores_context';
import {Button} from '../../controls/button';
import {useCloseSheet} from '../sheet';
import {BackupSummary} from './backup_summary';
import {JobProgress} from './job_progress';
import {JobSheet} from './job_sheet';
import {RestoreFailure} from './restore_failure';
import {RestoreResult} from './restore_result';

/** Payload: `{file}`, a picked document. Checks it, shows it, then restores it. */
export const RestoreSheet = observer(function RestoreSheet({payload: {file}}) {
  const {exports: store} = useStores();
  const closeSheet = useCloseSheet();
  const [backup, setBackup] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => {
    store.inspectBackup(file).then(setBackup);
  }, [store, file]);

  const restoreBackup = () => store.restoreBackup(backup).then(setResult);
  const dismissSheet = () => closeSheet();

  let content;
  let button = null;
  if (result) {
    content = <RestoreResult result={result} />;
    button = <Button label="Done" onPress={dismissSheet} />;
  } else if (store.errorCode) {
    content = <RestoreFailure errorCode={store.errorCode} />;
    button = backup ? (
      <Button label="Try again" onPress={restoreBackup} />
    ) : (
      <Button label="Done" variant="secondary" onPress={dismissSheet} />
    );
  } else if (!backup) {
    content = (
      <JobProgress label="Checking the backup" onCancel={dismissSheet} />
    );
  } else if (store.isRunning) {
    content = (
      <JobProgress label="Restoring your journal" onCancel={store.reset} />
    );
  } else {
    content = <BackupSummary backup={backup} />;
    button = <Button label="Restore this backup" onPress={restoreBackup} />;
  }
  return (
    <JobSheet title="Restore" footer={button}>
      {content}
    </JobSheet>
  );
});

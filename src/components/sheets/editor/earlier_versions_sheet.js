import History from 'lucide-react-native/icons/history';
import {useCallback, useState} from 'react';
import {listPageVersions} from '../../../database/repositories/page_version_repository';
import {useJournalQuery} from '../../../stores/use_journal_query';
import {RETENTION_DAYS} from '../../../utils/retention';
import {Button} from '../../controls/button';
import {MessageState} from '../../controls/message_state';
import {Section} from '../../controls/section';
import {QueryState} from '../../editor/query_state';
import {VersionPreview} from '../../editor/versions/version_preview';
import {VersionRow} from '../../editor/versions/version_row';
import {Sheet, useCloseSheet} from '../sheet';

const RETENTION_NOTE = `Pages that you delete or clear, or that change on two devices at once, are kept here for ${RETENTION_DAYS} days.`;

function VersionList({query, onSelect}) {
  if (!query.data) {
    return (
      <QueryState query={query} errorTitle="Versions couldn’t be loaded" />
    );
  }
  if (query.data.length === 0) {
    return (
      <MessageState
        icon={History}
        title="No earlier versions"
        message={RETENTION_NOTE}
      />
    );
  }
  return (
    <Section footer={RETENTION_NOTE}>
      {query.data.map(version => (
        <VersionRow
          key={version.id}
          version={version}
          onPress={() => onSelect(version.id)}
        />
      ))}
    </Section>
  );
}

/** Lists the entry's earlier versions, and previews and restores one. */
export function EarlierVersionsSheet({payload: {openEntry}}) {
  const closeSheet = useCloseSheet();
  const {entryId} = openEntry;
  const [versionId, setVersionId] = useState(null);
  const [isRestoring, setIsRestoring] = useState(false);
  const query = useJournalQuery(
    useCallback(session => listPageVersions(session, entryId), [entryId]),
    // Restoring deletes the version, which stays in view until the sheet closes.
    {isEnabled: !isRestoring},
  );
  // If another device removes the version, the sheet returns to the list.
  const version = query.data?.find(({id}) => id === versionId);

  async function restoreVersion() {
    setIsRestoring(true);
    if (await openEntry.restoreVersion(version)) {
      closeSheet();
    } else {
      setIsRestoring(false);
    }
  }

  const footer = version && (
    <>
      <Button label="Restore" isBusy={isRestoring} onPress={restoreVersion} />
      <Button
        label="All versions"
        variant="secondary"
        onPress={() => setVersionId(null)}
      />
    </>
  );
  return (
    <Sheet title="Earlier versions" footer={footer}>
      {version ? (
        <VersionPreview version={version} isRestoring={isRestoring} />
      ) : (
        <VersionList query={query} onSelect={setVersionId} />
      )}
    </Sheet>
  );
}

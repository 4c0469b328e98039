import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import {useCallback} from 'react';
import {View} from 'react-native';
import {getEntry} from '../../../database/repositories/entry_repository';
import {listFolders} from '../../../database/repositories/folder_repository';
import {useStores} from '../../../stores/stores_context';
import {useJournalQuery} from '../../../stores/use_journal_query';
import {COLLECTION_NAMES, UNFILED} from '../../../utils/collections';
import {Button} from '../../controls/button';
import {CollectionRow} from '../../library/collection_row';
import {Sheet, useCloseSheet} from '../sheet';
import {showSheet} from '../show_sheet';

async function readDestinations(session, entryId) {
  const entry = await getEntry(session, entryId);
  const folders = await listFolders(session);
  const currentFolder = folders.find(folder => folder.id === entry?.folderId);
  return {folders, currentFolderId: currentFolder?.id ?? null};
}

/** Payload: `{entryId}`. Moves the entry to the selected folder. */
export function MoveToFolderSheet({payload: {entryId}}) {
  const {library} = useStores();
  const closeSheet = useCloseSheet();
  const {data} = useJournalQuery(
    useCallback(session => readDestinations(session, entryId), [entryId]),
  );
  const {folders, currentFolderId} = data ?? {folders: library.folders};

  async function moveEntry(folderId) {
    if (
      folderId === currentFolderId ||
      (await library.moveEntry(entryId, folderId))
    ) {
      closeSheet();
    }
  }

  async function moveToNewFolder() {
    const result = await showSheet('folder-name');
    if (result?.folderId) {
      await moveEntry(result.folderId);
    }
  }

  const footer = (
    <Button
      label="New folder"
      icon={FolderPlus}
      variant="secondary"
      onPress={moveToNewFolder}
    />
  );
  return (
    <Sheet title="Move to folder" footer={footer}>
      <View>
        {[{id: null, name: COLLECTION_NAMES[UNFILED]}, ...folders].map(
          ({id, name}) => (
            <CollectionRow
              key={id ?? UNFILED}
              name={name}
              icon={id ? Folder : Inbox}
              isSelected={id === currentFolderId}
              onPress={() => moveEntry(id)}
            />
          ),
        )}
      </View>
    </Sheet>
  );
}

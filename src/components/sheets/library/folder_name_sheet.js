import {useState} from 'react';
import {SAVE_FAILURE_MESSAGE} from '../../../stores/Library';
import {useStores} from '../../../stores/stores_context';
import {folderNameSchema} from '../../../utils/validation';
import {Button} from '../../controls/button';
import {TextField} from '../../controls/text_field';
import {Sheet, useCloseSheet} from '../sheet';

/** Renames `payload.folder` or, without one, creates a folder. Resolves to `{folderId}`. */
export function FolderNameSheet({payload}) {
  const {library} = useStores();
  const closeSheet = useCloseSheet();
  const folder = payload?.folder;
  const initialName = folder?.name ?? '';
  const [name, setName] = useState(initialName);
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveFolder() {
    const validation = folderNameSchema.safeParse(name);
    setError(validation.error?.issues[0].message);
    if (!validation.success || isSaving) {
      return;
    }
    setIsSaving(true);
    try {
      const folderId = await library.saveFolder({folderId: folder?.id, name});
      closeSheet({folderId});
    } catch {
      setError(SAVE_FAILURE_MESSAGE);
      setIsSaving(false);
    }
  }

  return (
    <Sheet
      title={folder ? 'Rename folder' : 'New folder'}
      hasUnsavedChanges={name.trim() !== initialName}
      footer={
        <Button
          label={folder ? 'Save' : 'Create folder'}
          isBusy={isSaving}
          onPress={saveFolder}
        />
      }>
      <TextField
        label="Folder name"
        defaultValue={initialName}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={saveFolder}
      />
    </Sheet>
  );
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Folder from 'lucide-react-native/icons/folder';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {IconButton} from '../controls/icon_button';
import {LongPressMenu} from '../controls/long_press_menu';
import {showSheet} from '../sheets/show_sheet';
import {CollectionRow} from './collection_row';

/**
 * The folder at `index` of the folder list. Its actions are in a long-press menu
 * or, with `isEditing`, are buttons. Other props go to CollectionRow.
 */
export function FolderRow({folder, index, isLast, isEditing, ...props}) {
  const {library} = useStores();
  const {id: folderId, name} = folder;
  const renameFolder = () => showSheet('folder-name', {folder});
  const exportFolder = () => showSheet('export', {folderId});
  const moveUp = () => library.moveFolder(folderId, index - 1);
  const moveDown = () => library.moveFolder(folderId, index + 1);

  async function confirmDeletion() {
    const isConfirmed = await showSheet('confirmation', {
      title: 'Delete this folder?',
      message: `Everything in “${name}” is kept, and moves to Unfiled.`,
      confirmLabel: 'Delete folder',
      isDestructive: true,
    });
    if (isConfirmed) {
      library.deleteFolder(folderId);
    }
  }

  if (isEditing) {
    return (
      <View style={styles.editingRow}>
        <CollectionRow
          aria-label={`Rename ${name}`}
          name={name}
          icon={Pencil}
          isScaleLimited
          onPress={renameFolder}
          style={styles.name}
        />
        <IconButton
          label={`Move ${name} up`}
          icon={ArrowUp}
          disabled={index === 0}
          onPress={moveUp}
        />
        <IconButton
          label={`Move ${name} down`}
          icon={ArrowDown}
          disabled={isLast}
          onPress={moveDown}
        />
        <IconButton
          label={`Delete ${name}`}
          icon={Trash}
          onPress={confirmDeletion}
        />
      </View>
    );
  }

  const menuItems = [
    {title: 'Rename', onPress: renameFolder},
    {title: 'Move up', onPress: moveUp, isDisabled: index === 0},
    {title: 'Move down', onPress: moveDown, isDisabled: isLast},
    {title: 'Export', onPress: exportFolder},
    {title: 'Delete folder', onPress: confirmDeletion, isDestructive: true},
  ];
  return (
    <LongPressMenu items={menuItems}>
      {menuProps => (
        <CollectionRow name={name} icon={Folder} {...props} {...menuProps} />
      )}
    </LongPressMenu>
  );
}

const styles = StyleSheet.create({
  editingRow: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1, paddingRight: 0},
});

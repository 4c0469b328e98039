import Files from 'lucide-react-native/icons/files';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {countEntries} from '../../database/queries/library_queries';
import {useStores} from '../../stores/stores_context';
import {useJournalQuery} from '../../stores/use_journal_query';
import {SPACING} from '../../theme/tokens';
import {
  ALL_PAGES,
  COLLECTION_NAMES,
  TRASH,
  UNFILED,
} from '../../utils/collections';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {SectionHeading} from '../controls/section';
import {Text} from '../controls/text';
import {showSheet} from '../sheets/show_sheet';
import {CollectionRow} from './collection_row';
import {FolderRow} from './folder_row';

/**
 * All pages, Unfiled, Trash and the folders, for the sidebar and the phone's
 * sheet. Trash precedes the folders so that a long list does not hide it.
 */
export const CollectionList = observer(function CollectionListView({onSelect}) {
  const {library} = useStores();
  const {folders} = library;
  const [isEditing, setIsEditing] = useState(false);
  const {data: entryCounts} = useJournalQuery(countEntries);

  const getRowProps = collectionId => ({
    entryCount: entryCounts?.[collectionId],
    isSelected: collectionId === library.collectionId,
    onPress: () => onSelect(collectionId),
  });
  const renderCollection = (collectionId, icon) => (
    <CollectionRow
      name={COLLECTION_NAMES[collectionId]}
      icon={icon}
      {...getRowProps(collectionId)}
    />
  );

  return (
    <View>
      {renderCollection(ALL_PAGES, Files)}
      {renderCollection(UNFILED, Inbox)}
      {renderCollection(TRASH, Trash)}
      <View style={styles.foldersHeader}>
        <SectionHeading style={styles.heading}>Folders</SectionHeading>
        {folders.length > 0 && (
          <Button
            variant="plain"
            label={isEditing ? 'Done' : 'Edit'}
            aria-label={isEditing ? 'Done' : 'Edit folders'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
        <IconButton
          label="New folder"
          icon={Plus}
          onPress={() => showSheet('folder-name')}
        />
      </View>
      {folders.map((folder, index) => (
        <FolderRow
          key={folder.id}
          folder={folder}
          index={index}
          isLast={index === folders.length - 1}
          isEditing={isEditing}
          {...getRowProps(folder.id)}
        />
      ))}
      {folders.length === 0 && (
        <Text variant="caption" tone="textSecondary" style={styles.hint}>
          Make a folder to keep related pages together.
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  foldersHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  heading: {flex: 1},
  hint: {paddingHorizontal: SPACING.md},
});

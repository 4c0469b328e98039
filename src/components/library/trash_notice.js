import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {RETENTION_DAYS} from '../../utils/retention';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {showSheet} from '../sheets/show_sheet';

/** Explains the retention period above the entries in Trash, and offers to empty it. */
export function TrashNotice({margin}) {
  const {library} = useStores();

  async function confirmEmptying() {
    const isConfirmed = await showSheet('confirmation', {
      title: 'Empty Trash?',
      message:
        'Every entry in Trash will be deleted, with its earlier versions. This can’t be undone.',
      confirmLabel: 'Delete all forever',
      isDestructive: true,
    });
    if (isConfirmed) {
      library.emptyTrash();
    }
  }

  return (
    <View
      style={[
        styles.notice,
        {paddingLeft: margin, paddingRight: margin - SPACING.md},
      ]}>
      <Text
        variant="caption"
        tone="textSecondary"
        isScaleLimited
        style={styles.text}>
        Entries are kept here for {RETENTION_DAYS} days.
      </Text>
      <Button
        variant="plain"
        isScaleLimited
        label="Empty Trash"
        onPress={confirmEmptying}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});

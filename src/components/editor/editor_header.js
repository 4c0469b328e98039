import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FileX from 'lucide-react-native/icons/file-x';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Redo from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useIsCompact} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {useGoBack} from '../header/use_go_back';
import {AddPageButton} from './add_page_button';
import {EntryMenu} from './entry_menu';
import {EntryTitle} from './entry_title';
import {PalmGuard, usePalmGuard} from './palm_guard';
import {useEntryCommands} from './use_entry_commands';

export const EditorHeader = observer(function EditorHeaderView({
  openEntry,
  canvasRef,
}) {
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  const guard = usePalmGuard();
  const commands = useEntryCommands(openEntry);
  return (
    <PalmGuard style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={guard(goBack)} />
      <EntryTitle openEntry={openEntry} onPress={guard(commands.editDetails)} />
      <IconButton
        label="Undo"
        icon={Undo}
        disabled={!openEntry.history.canUndo}
        onPress={guard(() => openEntry.undo())}
      />
      <IconButton
        label="Redo"
        icon={Redo}
        disabled={!openEntry.history.canRedo}
        onPress={guard(() => openEntry.redo())}
      />
      {!isCompact && (
        <>
          <IconButton
            label="Page overview"
            icon={LayoutGrid}
            disabled={openEntry.isDraft}
            onPress={guard(commands.showOverview)}
          />
          <AddPageButton openEntry={openEntry} />
          <IconButton
            label="Delete page"
            icon={FileX}
            disabled={!openEntry.canDeletePage}
            onPress={guard(commands.deletePage)}
          />
          <IconButton
            label="Export"
            icon={Share}
            disabled={openEntry.isDraft}
            onPress={guard(commands.exportEntry)}
          />
        </>
      )}
      <EntryMenu
        openEntry={openEntry}
        onToggleZoom={() => canvasRef.current.toggleZoom()}
      />
    </PalmGuard>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: SPACING.xs},
});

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

// Components of their own, so that a page's first stroke renders only these buttons.
const UndoButton = observer(function UndoButtonView({openEntry}) {
  const guardPress = usePalmGuard();
  return (
    <IconButton
      label="Undo"
      icon={Undo}
      disabled={!openEntry.history.canUndo}
      onPress={guardPress(() => openEntry.undo())}
    />
  );
});

const RedoButton = observer(function RedoButtonView({openEntry}) {
  const guardPress = usePalmGuard();
  return (
    <IconButton
      label="Redo"
      icon={Redo}
      disabled={!openEntry.history.canRedo}
      onPress={guardPress(() => openEntry.redo())}
    />
  );
});

const DeletePageButton = observer(function DeletePageButtonView({
  openEntry,
  onPress,
}) {
  return (
    <IconButton
      label="Delete page"
      icon={FileX}
      disabled={!openEntry.canDeletePage}
      onPress={onPress}
    />
  );
});

export const EditorHeader = observer(function EditorHeaderView({
  openEntry,
  canvasRef,
}) {
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  const guardPress = usePalmGuard();
  const commands = useEntryCommands(openEntry);
  return (
    <PalmGuard style={styles.header}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        onPress={guardPress(goBack)}
      />
      <EntryTitle
        openEntry={openEntry}
        onPress={guardPress(commands.editDetails)}
      />
      <UndoButton openEntry={openEntry} />
      <RedoButton openEntry={openEntry} />
      {!isCompact && (
        <>
          <IconButton
            label="Page overview"
            icon={LayoutGrid}
            disabled={openEntry.isDraft}
            onPress={guardPress(commands.showOverview)}
          />
          <AddPageButton openEntry={openEntry} />
          <DeletePageButton
            openEntry={openEntry}
            onPress={guardPress(commands.deletePage)}
          />
          <IconButton
            label="Export"
            icon={Share}
            disabled={openEntry.isDraft}
            onPress={guardPress(commands.exportEntry)}
          />
        </>
      )}
      <EntryMenu openEntry={openEntry} canvasRef={canvasRef} />
    </PalmGuard>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: SPACING.xs},
});

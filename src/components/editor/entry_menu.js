import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {observer} from 'mobx-react';
import {useStores} from '../../stores/stores_context';
import {useIsCompact} from '../../theme/theme';
import {IconButtonFace} from '../controls/icon_button';
import {Menu} from '../controls/menu';
import {useEntryCommands} from './use_entry_commands';

/** Everything that the header has no room for, and a route to each gesture's action. */
export const EntryMenu = observer(function EntryMenuView({
  openEntry,
  canvasRef,
}) {
  const {editor, settings} = useStores();
  const isCompact = useIsCompact();
  const commands = useEntryCommands(openEntry);
  const {pageIndex, pageCount, isDraft} = openEntry;

  const pageItems = [
    pageCount > 1 && {
      title: 'Previous page',
      isDisabled: pageIndex === 0,
      onPress: () => openEntry.goToPage(pageIndex - 1),
    },
    pageCount > 1 && {
      title: 'Next page',
      isDisabled: pageIndex === pageCount - 1,
      onPress: () => openEntry.goToPage(pageIndex + 1),
    },
    isCompact &&
      !isDraft && {title: 'Page overview', onPress: commands.showOverview},
    {
      title: 'Scroll down or to top',
      onPress: () => canvasRef.current.stepScroll(),
    },
    {title: 'Zoom in or out', onPress: () => canvasRef.current.toggleZoom()},
    {title: 'Paper', onPress: commands.showPaper},
    {
      title: 'Draw with finger',
      isChecked: settings.drawWithFinger,
      onPress: () => editor.input.setFingerDrawing(!settings.drawWithFinger),
    },
  ];
  const entryItems = [
    {title: 'Title and date', onPress: commands.editDetails},
    {title: 'Move to folder', onPress: commands.moveToFolder},
    isCompact && {title: 'Export', onPress: commands.exportEntry},
    {title: 'Earlier versions', onPress: commands.showVersions},
    isCompact && {
      title: 'Delete page',
      isDestructive: true,
      isDisabled: !openEntry.canDeletePage,
      onPress: commands.deletePage,
    },
    {
      title: 'Move to Trash',
      isDestructive: true,
      onPress: commands.moveToTrash,
    },
  ];

  return (
    <Menu
      label="More"
      items={isDraft ? pageItems : [...pageItems, ...entryItems]}>
      <IconButtonFace icon={Ellipsis} />
    </Menu>
  );
});

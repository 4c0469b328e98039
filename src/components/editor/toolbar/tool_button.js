import {observer} from 'mobx-react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStores} from '../../../stores/stores_context';
import {TOOL_NAMES} from '../../../utils/tool_names';
import {IconButton} from '../../controls/icon_button';
import {usePalmGuard} from '../palm_guard';
import {useRadialMenuLongPress} from '../radial_menu/use_radial_menu';
import {TOOL_ICONS} from '../tool_icons';
import {useToolCommands} from '../use_tool_commands';

/** A press selects `tool`, a second press shows its options, and a long press opens the radial menu. */
export const ToolButton = observer(function ToolButtonView({openEntry, tool}) {
  const {toolbox} = useStores().editor;
  const guardPress = usePalmGuard();
  const {selectTool} = useToolCommands(openEntry);
  const longPress = useRadialMenuLongPress(openEntry);
  const isSelected = toolbox.tool === tool && openEntry.mode === 'ink';

  function handlePress() {
    // The release of a long press is not a press.
    if (toolbox.radialMenu) {
      return;
    }
    if (isSelected) {
      toolbox.toggleOptions();
    } else {
      selectTool(tool);
    }
  }

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false}>
        <IconButton
          label={TOOL_NAMES[tool]}
          icon={TOOL_ICONS[tool]}
          variant={isSelected ? 'selected' : 'plain'}
          accessibilityState={{selected: isSelected}}
          accessibilityHint={
            isSelected ? 'Shows the tool’s options' : undefined
          }
          aria-pressed={isSelected}
          onPress={guardPress(handlePress)}
        />
      </View>
    </GestureDetector>
  );
});

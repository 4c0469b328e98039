import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {TOOLS} from '../../../ink/tools';
import {useStores} from '../../../stores/stores_context';
import {createStylesHook, useIsCompact} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';
import {TOOL_NAMES} from '../../../utils/tool_names';
import {IconButtonFace} from '../../controls/icon_button';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {ToolSettings} from '../../settings/tool_settings';
import {TOOL_ICONS} from '../tool_icons';
import {FloatingSurface} from './floating_surface';

const ToolChoices = observer(function ToolChoicesView() {
  const {toolbox} = useStores().editor;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.choices}>
      {TOOLS.map(tool => {
        const isSelected = tool === toolbox.tool;
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-label={TOOL_NAMES[tool]}
            aria-checked={isSelected}
            onPress={() => toolbox.selectTool(tool)}
            style={styles.choice}>
            <IconButtonFace
              icon={TOOL_ICONS[tool]}
              variant={isSelected ? 'selected' : 'plain'}
            />
            <Text
              variant="caption"
              tone={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {TOOL_NAMES[tool]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

/** The selected tool's width and colour, beside the toolbar until the page is touched. */
export const ToolOptions = observer(function ToolOptionsView() {
  const {toolbox} = useStores().editor;
  const styles = useStyles();
  const isCompact = useIsCompact();
  if (!toolbox.areOptionsOpen) {
    return null;
  }
  return (
    <FloatingSurface testID="tool-options" style={styles.options}>
      <ScrollView contentContainerStyle={styles.content}>
        {isCompact && <ToolChoices />}
        <ToolSettings tool={toolbox.tool} />
      </ScrollView>
    </FloatingSurface>
  );
});

const useStyles = createStylesHook(() => ({
  options: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    borderRadius: RADII.sheet,
  },
  content: {gap: SPACING.md, padding: SPACING.sm},
  choices: {flexDirection: 'row'},
  choice: {flexGrow: 1, alignItems: 'center'},
}));

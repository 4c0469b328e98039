import Palette from 'lucide-react-native/icons/palette';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {TOOLS} from '../../../ink/tools';
import {useStores} from '../../../stores/stores_context';
import {createStylesHook} from '../../../theme/theme';
import {SPACING, TOUCH_TARGET} from '../../../theme/tokens';
import {IconButton} from '../../controls/icon_button';
import {Swatch} from '../../controls/swatch';
import {TOOL_PRESETS} from '../../settings/tool_settings';
import {AddPageButton} from '../add_page_button';
import {usePalmGuard} from '../palm_guard';
import {useToolCommands} from '../use_tool_commands';
import {FloatingSurface} from './floating_surface';
import {ModeSwitch} from './mode_switch';
import {ToolButton} from './tool_button';

export const TOOLBAR_HEIGHT = TOUCH_TARGET + 10;
const SWATCH_COUNT = 3;

/** The floating toolbar of a compact window: the current tool stands for them all. */
export const CompactToolbar = observer(function CompactToolbarView({
  openEntry,
}) {
  const {toolbox} = useStores().editor;
  const styles = useStyles();
  const guardPress = usePalmGuard();
  const {pickColour} = useToolCommands(openEntry);
  return (
    <FloatingSurface role="toolbar" style={[styles.toolbar, styles.compact]}>
      <ModeSwitch openEntry={openEntry} />
      <ToolButton openEntry={openEntry} tool={toolbox.writingTool} />
      <ToolButton openEntry={openEntry} tool="eraser" />
      <Swatch
        label="Colour"
        colour={toolbox.colour}
        onPress={guardPress(pickColour)}
      />
      <AddPageButton openEntry={openEntry} />
    </FloatingSurface>
  );
});

/** Returns the first recent colours that suit `toolbox`'s tool, always with its own. */
function getSwatchColours(toolbox, recentColours) {
  const isHighlighter = toolbox.colouredTool === 'highlighter';
  const listPresets = tool => TOOL_PRESETS[tool].map(({colour}) => colour);
  const highlighterColours = listPresets('highlighter');
  const candidates = isHighlighter
    ? highlighterColours
    : [...recentColours, ...listPresets('pen')].filter(
        colour => !highlighterColours.includes(colour),
      );
  const colours = [...new Set(candidates)].slice(0, SWATCH_COUNT);
  return colours.includes(toolbox.colour)
    ? colours
    : [...colours.slice(0, -1), toolbox.colour];
}

/** The floating toolbar of a regular window. */
export const RegularToolbar = observer(function RegularToolbarView({
  openEntry,
}) {
  const {editor, settings} = useStores();
  const {toolbox} = editor;
  const styles = useStyles();
  const guardPress = usePalmGuard();
  const {selectColour, pickColour} = useToolCommands(openEntry);
  return (
    <FloatingSurface role="toolbar" style={styles.toolbar}>
      <ModeSwitch openEntry={openEntry} />
      <View style={styles.divider} />
      {TOOLS.map(tool => (
        <ToolButton key={tool} openEntry={openEntry} tool={tool} />
      ))}
      <View style={styles.divider} />
      <View role="radiogroup" aria-label="Recent colours" style={styles.row}>
        {getSwatchColours(toolbox, settings.recentColours).map(colour => (
          <Swatch
            key={colour}
            colour={colour}
            isSelected={colour === toolbox.colour}
            onPress={guardPress(() => selectColour(colour))}
          />
        ))}
      </View>
      <IconButton
        label="Colour"
        icon={Palette}
        onPress={guardPress(pickColour)}
      />
    </FloatingSurface>
  );
});

const useStyles = createStylesHook(colours => ({
  toolbar: {
    height: TOOLBAR_HEIGHT,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  compact: {width: '100%', maxWidth: 420, justifyContent: 'space-between'},
  row: {flexDirection: 'row'},
  divider: {
    width: 1,
    height: 24,
    marginHorizontal: SPACING.sm,
    backgroundColor: colours.border,
  },
}));

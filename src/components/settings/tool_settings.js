import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {WIDTH_RANGES} from '../../ink/tools';
import {useStores} from '../../stores/stores_context';
import {HIGHLIGHTER_COLOURS, INK_COLOURS} from '../../theme/palettes';
import {SPACING} from '../../theme/tokens';
import {TOOL_NAMES} from '../../utils/tool_names';
import {ColourChoices} from '../colour/colour_choices';
import {ControlRow} from '../controls/row';
import {Section} from '../controls/section';
import {LengthSlider} from '../controls/slider';
import {StrokeSample} from '../paper/stroke_sample';

/** The colour presets of each tool that has a colour. */
export const TOOL_PRESETS = {
  pen: INK_COLOURS,
  pencil: INK_COLOURS,
  highlighter: HIGHLIGHTER_COLOURS,
};

const TOOL_NOTES = {
  eraser: 'The eraser removes each whole stroke it touches.',
  whiteInk: 'White ink covers earlier ink in the colour of the page.',
};

/** One tool's sample, width and colour. */
export const ToolSettings = observer(function ToolSettingsView({tool, title}) {
  const {settings} = useStores();
  const toolStyle = settings.getToolStyle(tool);
  const {minimum, maximum, step} = WIDTH_RANGES[tool];
  return (
    <Section
      title={title}
      header={<StrokeSample {...toolStyle} paper={settings.paper} />}
      footer={TOOL_NOTES[tool]}>
      <ControlRow label="Width">
        <LengthSlider
          label={`${TOOL_NAMES[tool]} width`}
          min={minimum}
          max={maximum}
          step={step}
          value={toolStyle.width}
          onChange={width => settings.setToolWidth(tool, width)}
        />
      </ControlRow>
      {TOOL_PRESETS[tool] && (
        <View style={styles.colours}>
          <ColourChoices
            label={`${TOOL_NAMES[tool]} colour`}
            presets={TOOL_PRESETS[tool]}
            maxPresetCount={6}
            extraColours={settings.customColours}
            colour={toolStyle.colour}
            onChange={colour => settings.setToolColour(tool, colour)}
          />
        </View>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({colours: {padding: SPACING.sm}});

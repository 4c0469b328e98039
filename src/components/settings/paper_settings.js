import {observer} from 'mobx-react';
import {useStores} from '../../stores/stores_context';
import {INK_COLOURS, PAGE_COLOURS, RULING_COLOURS} from '../../theme/palettes';
import {useIsCompact} from '../../theme/theme';
import {MAX_LINE_SPACING, MIN_LINE_SPACING} from '../../utils/settings_schema';
import {ColourChoices} from '../colour/colour_choices';
import {ControlRow} from '../controls/row';
import {Section} from '../controls/section';
import {SegmentedControl} from '../controls/segmented_control';
import {LengthSlider} from '../controls/slider';
import {PaperPreview} from '../paper/paper_preview';

const RULING_STYLES = [
  {value: 'lined', label: 'Lined'},
  {value: 'blank', label: 'Blank'},
  {value: 'grid', label: 'Grid'},
];

const GLOBAL_SPACING_NOTE =
  'A page keeps the line spacing it had at its first stroke, so handwriting stays on its lines. To change one page, choose Paper in its menu.';
const PAGE_SPACING_NOTE =
  'Line spacing changes this page only. Colours and ruling change every page.';

function ColourRow({label, ...props}) {
  const isCompact = useIsCompact();
  return (
    <ControlRow label={label} isStacked={isCompact}>
      <ColourChoices label={label} {...props} />
    </ControlRow>
  );
}

/** The paper's settings. `lineSpacing` and `onChangeLineSpacing` bind the spacing to one page. */
export const PaperSettings = observer(function PaperSettingsView({
  title,
  lineSpacing,
  onChangeLineSpacing,
}) {
  const {settings} = useStores();
  const paper = {
    ...settings.paper,
    lineSpacing: lineSpacing ?? settings.lineSpacing,
  };
  return (
    <Section
      title={title}
      header={<PaperPreview paper={paper} />}
      footer={onChangeLineSpacing ? PAGE_SPACING_NOTE : GLOBAL_SPACING_NOTE}>
      <ColourRow
        label="Page colour"
        presets={PAGE_COLOURS}
        colour={paper.pageColour}
        onChange={pageColour => settings.update({pageColour})}
      />
      <ColourRow
        label="Ruling colour"
        presets={RULING_COLOURS}
        colour={paper.rulingColour}
        onChange={rulingColour => settings.update({rulingColour})}
      />
      <ColourRow
        label="Ink colour"
        presets={INK_COLOURS}
        maxPresetCount={5}
        colour={paper.inkColour}
        onChange={settings.setInkColour}
      />
      <ControlRow label="Ruling">
        <SegmentedControl
          label="Ruling"
          options={RULING_STYLES}
          value={paper.rulingStyle}
          onChange={rulingStyle => settings.update({rulingStyle})}
        />
      </ControlRow>
      <ControlRow label="Line spacing">
        <LengthSlider
          label="Line spacing"
          min={MIN_LINE_SPACING}
          max={MAX_LINE_SPACING}
          step={1}
          value={paper.lineSpacing}
          onChange={
            onChangeLineSpacing ??
            (value => settings.update({lineSpacing: value}))
          }
        />
      </ControlRow>
    </Section>
  );
});

import Palette from 'lucide-react-native/icons/palette';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../controls/icon_button';
import {Swatch} from '../controls/swatch';
import {showSheet} from '../sheets/show_sheet';

/** A wrapping group of swatches for `colours`, with `colour` selected. */
export function SwatchGroup({label, colours, colour, onChange, children}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {[...new Set(colours)].map(choice => (
        <Swatch
          key={choice}
          colour={choice}
          isSelected={choice === colour}
          onPress={() => onChange(choice)}
        />
      ))}
      {children}
    </View>
  );
}

/** Swatches for `presets`, `extraColours` and `colour`, and a button for the picker. */
export function ColourChoices({
  label,
  presets,
  extraColours = [],
  maxPresetCount,
  colour,
  onChange,
}) {
  async function pickColour() {
    const pickedColour = await showSheet('colour-picker', {
      title: label,
      colour,
      presets,
    });
    if (pickedColour) {
      onChange(pickedColour);
    }
  }

  const presetColours = presets
    .slice(0, maxPresetCount)
    .map(preset => preset.colour);
  return (
    <SwatchGroup
      label={label}
      colours={[...presetColours, ...extraColours, colour]}
      colour={colour}
      onChange={onChange}>
      <IconButton
        label={`Custom ${label.toLowerCase()}`}
        icon={Palette}
        onPress={pickColour}
      />
    </SwatchGroup>
  );
}

const styles = StyleSheet.create({
  group: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap'},
});

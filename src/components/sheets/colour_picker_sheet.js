import {colord} from 'colord';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {RADII} from '../../theme/tokens';
import {parseHexColour} from '../../utils/parse_hex_colour';
import {MAX_CUSTOM_COLOURS} from '../../utils/settings_schema';
import {SwatchGroup} from '../colour/colour_choices';
import {ColourMixer} from '../colour/colour_mixer';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {TextField} from '../controls/text_field';
import {Sheet, useCloseSheet} from './sheet';

// `hsv` is kept beside `colour`, because black and grey have no hue of their own.
const createSelection = (colour, hexText = colour) => ({
  colour,
  hexText,
  hsv: colord(colour).toHsv(),
});

const CustomColourButton = observer(function CustomColourButtonView({colour}) {
  const {settings} = useStores();
  if (settings.customColours.includes(colour)) {
    return (
      <Button
        variant="plain"
        icon={Minus}
        label="Remove from my colours"
        onPress={() => settings.removeCustomColour(colour)}
      />
    );
  }
  return settings.canAddCustomColour ? (
    <Button
      variant="plain"
      icon={Plus}
      label="Add to my colours"
      onPress={() => settings.addCustomColour(colour)}
    />
  ) : (
    <Text variant="caption" tone="textSecondary">
      You can keep {MAX_CUSTOM_COLOURS} colours of your own. To make room,
      choose one and remove it.
    </Text>
  );
});

/** Payload: `{title, colour, presets, confirmLabel}`. Resolves to the chosen colour. */
export const ColourPickerSheet = observer(function ColourPickerView({payload}) {
  const {settings} = useStores();
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const [selection, setSelection] = useState(createSelection(payload.colour));
  const [error, setError] = useState(null);

  function changeSelection(nextSelection) {
    setSelection(nextSelection);
    setError(null);
  }

  function changeHsv(hsv) {
    const colour = colord(hsv).toHex().toUpperCase();
    changeSelection({colour, hexText: colour, hsv});
  }

  function changeHexText(hexText) {
    const colour = parseHexColour(hexText);
    changeSelection(
      colour ? createSelection(colour, hexText) : {...selection, hexText},
    );
  }

  function confirmColour() {
    if (parseHexColour(selection.hexText)) {
      closeSheet(selection.colour);
    } else {
      setError('Use six digits from 0 to 9 and A to F, like #2F5D46.');
    }
  }

  const footer = (
    <Button
      label={payload.confirmLabel ?? 'Use this colour'}
      onPress={confirmColour}
    />
  );
  return (
    <Sheet title={payload.title} gestureEnabled={false} footer={footer}>
      <SwatchGroup
        label="Colours"
        colours={[
          ...payload.presets.map(preset => preset.colour),
          ...settings.customColours,
        ]}
        colour={selection.colour}
        onChange={colour => changeSelection(createSelection(colour))}
      />
      <ColourMixer hsv={selection.hsv} onChange={changeHsv} />
      <TextField
        label="Hex code"
        value={selection.hexText}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeHexText}
        onSubmitEditing={confirmColour}>
        <View style={[styles.sample, {backgroundColor: selection.colour}]} />
      </TextField>
      <CustomColourButton colour={selection.colour} />
    </Sheet>
  );
});

const useStyles = createStylesHook(colours => ({
  sample: {
    width: 96,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colours.controlOutline,
  },
}));

import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {MAX_CUSTOM_COLOURS} from '../../utils/settings_schema';
import {Row} from '../controls/row';
import {Section} from '../controls/section';
import {Swatch} from '../controls/swatch';
import {showSheet} from '../sheets/show_sheet';

export const CustomColoursSection = observer(function CustomColoursView() {
  const {settings, notices} = useStores();
  const {customColours} = settings;

  async function addColour() {
    const colour = await showSheet('colour-picker', {
      title: 'New colour',
      colour: settings.inkColour,
      presets: [],
      confirmLabel: 'Keep this colour',
    });
    if (colour) {
      settings.addCustomColour(colour);
    }
  }

  function removeColour(colour) {
    settings.removeCustomColour(colour);
    notices.show('Colour removed', {
      label: 'Undo',
      onPress: () => settings.addCustomColour(colour),
    });
  }

  return (
    <Section
      title="My colours"
      footer={
        customColours.length > 0
          ? `${customColours.length} of ${MAX_CUSTOM_COLOURS} colours. Tap one to remove it.`
          : `Keep up to ${MAX_CUSTOM_COLOURS} colours of your own, ready for any tool.`
      }>
      {customColours.length > 0 && (
        <View style={styles.swatches}>
          {customColours.map(colour => (
            <Swatch
              key={colour}
              colour={colour}
              label={`Remove colour ${colour}`}
              onPress={() => removeColour(colour)}
            />
          ))}
        </View>
      )}
      {settings.canAddCustomColour && (
        <Row
          label="Add a colour"
          icon={Plus}
          tone="accent"
          trailingIcon={null}
          onPress={addColour}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm},
});

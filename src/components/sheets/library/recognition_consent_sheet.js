import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../../stores/stores_context';
import {SPACING} from '../../../theme/tokens';
import {Button} from '../../controls/button';
import {Icon} from '../../controls/icon';
import {Text} from '../../controls/text';
import {Sheet, useCloseSheet} from '../sheet';

const DISCLOSURES = [
  {
    icon: Smartphone,
    title: 'Your writing stays here',
    detail:
      'Handwriting is read on this device by Google’s ML Kit. Your pages are never sent to Google or to us.',
  },
  {
    icon: Download,
    title: 'One download',
    detail: 'ML Kit fetches a language model of about 20 MB from Google.',
  },
  {
    icon: ChartColumn,
    title: 'Google receives usage figures',
    detail:
      'These include your device model, your language and an identifier for this installation.',
  },
];

/** Explains ML Kit before it is initialised, and stores the answer. */
export function RecognitionConsentSheet() {
  const {recognition} = useStores();
  const closeSheet = useCloseSheet();

  function storeAnswer(isGranted) {
    recognition.setConsent(isGranted);
    closeSheet();
  }

  const footer = (
    <>
      <Button label="Turn on" onPress={() => storeAnswer(true)} />
      <Button
        label="Not now"
        variant="secondary"
        onPress={() => storeAnswer(false)}
      />
    </>
  );
  return (
    <Sheet title="Search your handwriting" footer={footer}>
      {DISCLOSURES.map(({icon, title, detail}) => (
        <View key={title} style={styles.disclosure}>
          <Icon icon={icon} tone="accent" />
          <View style={styles.text}>
            <Text variant="button">{title}</Text>
            <Text tone="textSecondary">{detail}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption" tone="textSecondary">
        Earlier pages are read too. You can turn this off in Settings.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disclosure: {flexDirection: 'row', gap: SPACING.md},
  text: {flex: 1, gap: 2},
});

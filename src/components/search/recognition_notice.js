import ScanText from 'lucide-react-native/icons/scan-text';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {Banner} from '../controls/banner';
import {showSheet} from '../sheets/show_sheet';

export const RECOGNITION_STATUS_MESSAGES = {
  preparing: 'Getting ready to read your handwriting…',
  recognising: 'Reading your handwriting…',
  unavailable: 'Handwriting search isn’t ready. Check your connection.',
};

/** Offers handwriting search, or says why some handwriting cannot be found yet. */
export const RecognitionNotice = observer(function RecognitionNoticeView() {
  const {recognition, search} = useStores();
  const {consent, isEnabled, status} = recognition;
  const hasNoMatches = search.query !== '' && search.entries.length === 0;
  const bannerProps = {icon: ScanText, style: styles.banner};

  if (!isEnabled) {
    // After a refusal it is mentioned only where it may explain a missing page.
    return consent === 'unknown' || hasNoMatches ? (
      <Banner
        {...bannerProps}
        message="Dayleaf can search your handwriting too."
        action={{
          label: 'Set up',
          onPress: () => showSheet('recognition-consent'),
        }}
      />
    ) : null;
  }
  if (status === 'idle') {
    return null;
  }
  return (
    <Banner
      {...bannerProps}
      message={RECOGNITION_STATUS_MESSAGES[status]}
      action={
        status === 'unavailable' && {
          label: 'Retry',
          onPress: () => recognition.runNow(),
        }
      }
    />
  );
});

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginVertical: 6},
});

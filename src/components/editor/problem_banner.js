import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {SAVE_FAILURE_MESSAGE} from '../../stores/models/editor/EntrySaving';
import {SHADOWS} from '../../theme/tokens';
import {Banner} from '../controls/banner';

const PAGE_ERROR_MESSAGES = {
  corrupt:
    'The handwriting on this page can’t be read, so the page is kept exactly as it is.',
  newerVersion:
    'This page was written in a newer version of Dayleaf. Update the app to open it. Until then it is kept exactly as it is.',
};

/** Says that a save has failed or that the open page is unreadable. */
export const ProblemBanner = observer(function ProblemBannerView({openEntry}) {
  const {hasSaveFailed} = openEntry;
  const message = hasSaveFailed
    ? SAVE_FAILURE_MESSAGE
    : PAGE_ERROR_MESSAGES[openEntry.page.errorCode];
  if (!message) {
    return null;
  }
  return (
    <Banner
      isError
      icon={TriangleAlert}
      message={message}
      action={
        hasSaveFailed && {label: 'Try again', onPress: () => openEntry.flush()}
      }
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  banner: {width: '100%', maxWidth: 560, boxShadow: SHADOWS.floating},
});

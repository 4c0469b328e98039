import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import ActionSheet, {
  useScrollHandlers,
  useSheetRef,
} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';
import {useStores} from '../../stores/stores_context';
import {createStylesHook, useTheme} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Banner} from '../controls/banner';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {DOUBLE_TAP_INTERVAL_MS} from './show_sheet';
import {useCloseRequest} from './use_close_request';

const MAX_SHEET_WIDTH = 560;

/** Returns a function that closes this sheet; `showSheet` resolves to its argument. */
export function useCloseSheet() {
  const sheetRef = useSheetRef();
  return result => sheetRef.current?.hide(result);
}

/**
 * ActionSheet's own ScrollView passes `simultaneousHandlers` to gesture-handler
 * 3, which ignores it. On a device, the sheet's pan then cancels every scroll.
 */
function SheetScrollView(props) {
  const scrollHandlers = useScrollHandlers();
  return <LegacyScrollView {...scrollHandlers} bounces={false} {...props} />;
}

/** The second tap of a double tap lands on the backdrop of a sheet that is opening. */
function useIsOpening() {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOpening;
}

/** A sheet covers the Snackbar, so it repeats a notice that reports a failure. */
const FailureNotice = observer(function FailureNoticeView() {
  const notice = useStores().notices.current;
  const styles = useStyles();
  return notice?.isFailure ? (
    <Banner
      isError
      icon={CircleAlert}
      message={notice.message}
      style={styles.failure}
    />
  ) : null;
});

/**
 * The frame of every registered sheet: title, Close, scrolling content and a fixed
 * `footer`. Set `gestureEnabled` false when the content has drag controls of its
 * own, and `isScrollable` false when it is a list. With `hasUnsavedChanges` it
 * asks before it closes. Other props go to ActionSheet.
 */
export function Sheet({
  title,
  footer,
  gestureEnabled = true,
  closeOnTouchBackdrop = true,
  isScrollable = true,
  hasUnsavedChanges = false,
  children,
  ...props
}) {
  const styles = useStyles();
  const {colours} = useTheme();
  const closeSheet = useCloseSheet();
  const {lock} = useStores();
  const isOpening = useIsOpening();
  const requestClose = useCloseRequest({hasUnsavedChanges, closeSheet});
  return (
    <ActionSheet
      gestureEnabled={gestureEnabled}
      closeOnTouchBackdrop={closeOnTouchBackdrop && !isOpening}
      headerAlwaysVisible
      onRequestClose={requestClose}
      // A sheet is a separate window, above the lock screen.
      onOpen={() => lock.isLocked && closeSheet()}
      overlayColor={colours.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{'aria-hidden': true, tabIndex: -1}}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      {...props}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          label="Close"
          icon={X}
          onPress={() => requestClose() && closeSheet()}
        />
      </View>
      <FailureNotice />
      {isScrollable ? (
        <SheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            footer && styles.contentAboveFooter,
          ]}>
          {children}
        </SheetScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

const useStyles = createStylesHook(colours => ({
  // ActionSheet reads these properties from the object, one by one.
  sheet: {
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colours.background,
  },
  indicator: {
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: 0,
    backgroundColor: colours.controlTrack,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  title: {flex: 1},
  failure: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  contentAboveFooter: {paddingBottom: SPACING.xs},
  footer: {
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
}));

import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import ActionSheet, {
  useScrollHandlers,
  useSheetRef,
} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';

const MAX_SHEET_WIDTH = 560;

/** Returns a function that closes this sheet; `SheetManager.show` resolves to its argument. */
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

/**
 * The frame of every registered sheet: title, Close, scrolling content and a fixed
 * `footer`. Set `gestureEnabled` false when the content has drag controls of its
 * own, and `isScrollable` false when it is a list. Other props go to ActionSheet.
 */
export function Sheet({
  title,
  footer,
  gestureEnabled = true,
  isScrollable = true,
  children,
  ...props
}) {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const isMotionReduced = useReducedMotion();
  return (
    <ActionSheet
      animated={!isMotionReduced}
      gestureEnabled={gestureEnabled}
      headerAlwaysVisible
      defaultOverlayOpacity={0.4}
      backdropProps={{'aria-hidden': true, tabIndex: -1}}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      {...props}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton label="Close" icon={X} onPress={() => closeSheet()} />
      </View>
      {isScrollable ? (
        <SheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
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
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
}));

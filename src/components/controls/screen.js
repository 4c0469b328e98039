import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../theme/theme';
import {READABLE_WIDTH, SPACING} from '../../theme/tokens';

/** A screen's background, inset from the top and side safe areas. */
export function Screen({style, ...props}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const padding = {paddingTop: top, paddingLeft: left, paddingRight: right};
  return <View style={[styles.screen, padding, style]} {...props} />;
}

/**
 * A Screen with a fixed `header` above one scrolling column of readable width.
 * With `isHeaderWide`, the header spans the window instead of the column.
 */
export function ScrollScreen({header, isHeaderWide = false, children}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <View style={[styles.header, isScrolled && styles.scrolledHeader]}>
        <View style={!isHeaderWide && styles.column}>{header}</View>
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          {paddingBottom: bottom + SPACING.xl},
        ]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colours => ({
  screen: {flex: 1, backgroundColor: colours.background},
  header: {borderBottomWidth: 1, borderColor: 'transparent'},
  scrolledHeader: {borderColor: colours.border},
  column: {width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center'},
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
}));

import {StyleSheet, View} from 'react-native';
import {useIsShort} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Text} from '../controls/text';

/** A tab's large title with `overline` above it; `children` are trailing controls. */
export function ScreenHeader({title, overline, style, children}) {
  const isShort = useIsShort();
  return (
    <View style={[styles.header, style, isShort && styles.shortHeader]}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="overline" tone="textSecondary" isScaleLimited>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  shortHeader: {minHeight: 0, paddingTop: SPACING.sm},
  titles: {flex: 1},
});

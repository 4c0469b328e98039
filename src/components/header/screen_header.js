import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {Text} from '../controls/text';

/** A tab's large title with `overline` above it; `children` are trailing controls. */
export function ScreenHeader({title, overline, style, children}) {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="overline" tone="textSecondary">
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
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: {flex: 1},
});

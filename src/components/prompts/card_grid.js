import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';

const MAX_COLUMN_WIDTH = 1000;

/** The centred column that a prompt tab's header and content share. */
export function PromptColumn({style, ...props}) {
  const isCompact = useIsCompact();
  return (
    <View
      style={[styles.column, !isCompact && styles.wideColumn, style]}
      {...props}
    />
  );
}

/**
 * Cards in one column on a phone and two on a tablet, where the first of an odd
 * number spans both. A card with `flexGrow` fills its row's height.
 */
export function CardGrid({children, ...props}) {
  const isCompact = useIsCompact();
  const fullWidthCount = Children.count(children) % 2;
  const getCellStyle = index => [
    styles.cell,
    index < fullWidthCount && styles.fullWidthCell,
  ];
  return (
    <View style={isCompact ? styles.list : styles.grid} {...props}>
      {Children.map(children, (card, index) => (
        <View style={!isCompact && getCellStyle(index)}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  wideColumn: {paddingHorizontal: SPACING.xxl},
  list: {gap: SPACING.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm},
  cell: {width: '50%', padding: SPACING.sm},
  fullWidthCell: {width: '100%'},
});

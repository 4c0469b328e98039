import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

/** A collection in the sidebar or a sheet. `entryCount` is optional; `isScaleLimited` is as for Text. */
export function CollectionRow({
  name,
  icon,
  entryCount,
  isSelected,
  isScaleLimited,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'text';
  const label = [
    name,
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
    isSelected && 'selected',
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isSelected && styles.selectedRow, style]}
      {...props}>
      <Icon icon={icon} tone={tone} />
      <Text
        variant="label"
        tone={tone}
        numberOfLines={2}
        isScaleLimited={isScaleLimited}
        style={styles.name}>
        {name}
      </Text>
      {entryCount > 0 && (
        <Text variant="caption" tone="textSecondary">
          {entryCount.toLocaleString('en-GB')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colours => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selectedRow: {backgroundColor: colours.accentBackground},
  name: {flex: 1},
}));

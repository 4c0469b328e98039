import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

/**
 * A row of a Section or a sheet. `children` is its trailing control; a row with
 * `onPress` and no children shows `trailingIcon`, which may be null.
 */
export function Row({
  label,
  detail,
  icon,
  tone = 'text',
  trailingIcon = ChevronRight,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {!children && props.onPress && trailingIcon && (
        <Icon icon={trailingIcon} size={18} tone="textSecondary" />
      )}
    </Container>
  );
}

/** A row whose wide control moves below the label with `isStacked`, or when both do not fit. */
export function ControlRow({label, isStacked, children}) {
  return (
    <View style={styles.controlRow}>
      <Text style={[styles.controlLabel, isStacked && styles.stackedLabel]}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const ROW = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.xs,
};

const styles = StyleSheet.create({
  row: {...ROW, gap: SPACING.md},
  labels: {flex: 1, paddingVertical: 6},
  controlRow: {
    ...ROW,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  controlLabel: {paddingVertical: 6},
  stackedLabel: {width: '100%', paddingBottom: 0},
});

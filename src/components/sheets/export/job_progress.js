import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStores} from '../../../stores/stores_context';
import {createStylesHook} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';
import {Button} from '../../controls/button';
import {Text} from '../../controls/text';

/** The progress of the Exports store's job, with Cancel. */
export const JobProgress = observer(function JobProgress({label, onCancel}) {
  const styles = useStyles();
  const percentage = Math.round(100 * useStores().exports.progress);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text tone="textSecondary">{percentage}%</Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
      <Text variant="caption" tone="textSecondary">
        Keep Dayleaf open until this finishes.
      </Text>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={onCancel}
        style={styles.button}
      />
    </View>
  );
});

const useStyles = createStylesHook(colours => ({
  container: {gap: SPACING.md, paddingTop: SPACING.sm},
  labels: {flexDirection: 'row', gap: SPACING.md},
  label: {flex: 1},
  track: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colours.controlTrack,
  },
  fill: {flex: 1, borderRadius: RADII.pill, backgroundColor: colours.accent},
  button: {marginTop: SPACING.sm},
}));

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {observer} from 'mobx-react';
import {ActivityIndicator} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {useTheme} from '../../theme/theme';
import {Row} from '../controls/row';
import {Section} from '../controls/section';
import {SwitchRow} from '../controls/switch_row';
import {showSheet} from '../sheets/show_sheet';
import {
  describeLastSync,
  describeProblem,
  PROVIDER_NAMES,
  STATUS_LABELS,
} from './sync_messages';

export const SyncSection = observer(function SyncSection() {
  const {sync, lifecycle} = useStores();
  const {colours} = useTheme();
  const providerName = PROVIDER_NAMES[sync.provider];
  const isSyncing = sync.status === 'syncing';
  const problem =
    sync.enabled &&
    sync.problem &&
    describeProblem(sync.problem, sync.provider);
  const {label, name, confirmation} = problem?.action ?? {
    label: 'Sync now',
    name: 'syncNow',
  };

  async function runAction() {
    if (!confirmation || (await showSheet('confirmation', confirmation))) {
      sync[name]();
    }
  }

  return (
    <Section
      title="Cloud sync"
      footer={`Your journal goes only to your own ${providerName}, where we can’t see it. Turning sync off keeps everything on this device.`}>
      <SwitchRow
        label={`Sync with ${providerName}`}
        detail={STATUS_LABELS[sync.status]}
        value={sync.enabled}
        onChange={sync.setEnabled}
      />
      {problem && (
        <Row
          role="status"
          aria-live="polite"
          icon={CloudAlert}
          tone="danger"
          label={problem.title}
          detail={problem.nextStep}
        />
      )}
      {sync.enabled && (
        <Row
          label={label}
          detail={describeLastSync(sync.lastSyncAt, lifecycle.today)}
          tone="accent"
          aria-busy={isSyncing}
          trailingIcon={name === 'syncNow' ? RefreshCw : undefined}
          onPress={runAction}>
          {isSyncing && (
            <ActivityIndicator aria-hidden color={colours.accent} />
          )}
        </Row>
      )}
    </Section>
  );
});

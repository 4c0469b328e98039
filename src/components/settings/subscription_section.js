import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStores} from '../../stores/stores_context';
import {getGraceEnd} from '../../utils/entitlement';
import {useServices} from '../../utils/services_context';
import {Row} from '../controls/row';
import {Section} from '../controls/section';
import {useOpenUrl} from '../controls/use_open_url';
import {OUTCOME_MESSAGES} from '../paywall/outcome_banner';
import {PLAN_NAMES} from '../paywall/plan_option';

const STATUS_DETAILS = {
  none: 'Not subscribed. Plus adds Guided and Yesterday.',
  active: 'Active. Guided and Yesterday are unlocked.',
  pending: 'Your purchase is waiting for approval.',
  unconfirmed: 'Connect to the internet so the store can confirm your plan.',
  ended: 'Ended. Everything you wrote is still yours to read and edit.',
};

// No renewal date is shown: Google Play does not tell the device one.
function describeStatus({status, isStoreUnreachable, entitlement}) {
  if (status === 'active' && isStoreUnreachable) {
    const graceEnd = format(getGraceEnd(entitlement), 'd MMMM yyyy');
    return `Active. The store can’t be reached; Plus works offline until ${graceEnd}.`;
  }
  return STATUS_DETAILS[status];
}

export const SubscriptionSection = observer(function SubscriptionSectionView() {
  const {subscription, notices} = useStores();
  const {billing} = useServices();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {status, isEntitled, activity, activeProduct} = subscription;
  const planName = PLAN_NAMES[activeProduct?.period];

  useEffect(() => {
    if (isEntitled) {
      subscription.loadProducts();
    }
  }, [subscription, isEntitled]);

  async function restorePurchases() {
    const outcome = await subscription.restore();
    if (outcome) {
      notices.show(OUTCOME_MESSAGES[outcome].message);
    }
  }

  return (
    <Section title="Subscription">
      <Row
        label={planName ? `Dayleaf Plus · ${planName}` : 'Dayleaf Plus'}
        detail={describeStatus(subscription)}
      />
      {!isEntitled && (
        <Row label="See plans" onPress={() => navigation.navigate('Paywall')} />
      )}
      {!isEntitled && (
        <Row
          label="Restore purchases"
          tone="accent"
          detail={activity === 'restore' && 'Asking the store…'}
          trailingIcon={null}
          disabled={activity !== null}
          onPress={restorePurchases}
        />
      )}
      {status !== 'none' && (
        <Row
          role="link"
          label="Manage subscription"
          detail={`Change or cancel in your ${billing.storeName} account`}
          trailingIcon={ExternalLink}
          onPress={() => openUrl(billing.managementUrl)}
        />
      )}
    </Section>
  );
});

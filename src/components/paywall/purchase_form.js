import CloudOff from 'lucide-react-native/icons/cloud-off';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {useServices} from '../../utils/services_context';
import {Button} from '../controls/button';
import {Card} from '../controls/card';
import {Icon} from '../controls/icon';
import {LoadingState} from '../controls/message_state';
import {Text} from '../controls/text';
import {OutcomeBanner} from './outcome_banner';
import {formatPlanPrice, PLAN_NAMES, PlanOption} from './plan_option';

const PLAN_FAILURE_MESSAGES = {
  unreachable:
    'The store can’t be reached, so the plans can’t be shown. Check your connection.',
  refused:
    'The store isn’t offering these plans to this account at the moment.',
};

function PlansUnavailable({status}) {
  return (
    <Card style={styles.unavailable}>
      {status === 'loading' ? (
        <LoadingState label="Loading plans" />
      ) : (
        <>
          <Icon icon={CloudOff} size={24} tone="textSecondary" />
          <Text role="alert" tone="textSecondary" style={styles.centred}>
            {PLAN_FAILURE_MESSAGES[status]}
          </Text>
        </>
      )}
    </Card>
  );
}

/** The plans, Buy, Restore purchases, the last outcome and the renewal terms. */
export const PurchaseForm = observer(function PurchaseFormView() {
  const {subscription} = useStores();
  const {billing} = useServices();
  const {productsStatus, products, activity, isPending} = subscription;
  const [selectedPeriod, setSelectedPeriod] = useState(null);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    subscription.loadProducts();
  }, [subscription]);

  // A store omits a plan that it cannot sell.
  const plans = Object.keys(PLAN_NAMES).flatMap(period =>
    products.filter(product => product.period === period),
  );
  const selectedPlan =
    productsStatus === 'loaded' &&
    (plans.find(plan => plan.period === selectedPeriod) ?? plans[0]);

  async function showOutcome(startActivity) {
    setOutcome(null);
    const result = await startActivity();
    // `isPending` outlives this screen, and ends when the store decides.
    setOutcome(result === 'pending' ? null : result);
  }

  return (
    <View style={styles.form}>
      {selectedPlan ? (
        <View role="radiogroup" aria-label="Plan" style={styles.form}>
          {plans.map(plan => (
            <PlanOption
              key={plan.id}
              product={plan}
              isSelected={plan === selectedPlan}
              onPress={() => !activity && setSelectedPeriod(plan.period)}
            />
          ))}
        </View>
      ) : (
        <PlansUnavailable status={productsStatus} />
      )}
      <OutcomeBanner outcome={outcome ?? (isPending ? 'pending' : null)} />
      <View style={styles.buttons}>
        {selectedPlan ? (
          <Button
            label={`Buy ${PLAN_NAMES[selectedPlan.period].toLowerCase()} plan`}
            isBusy={activity === 'buy'}
            disabled={activity === 'restore'}
            onPress={() => showOutcome(() => subscription.buy(selectedPlan.id))}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label={productsStatus === 'loading' ? 'Buy' : 'Try again'}
            disabled={productsStatus === 'loading'}
            onPress={() => subscription.loadProducts()}
            style={styles.mainButton}
          />
        )}
        <Button
          label="Restore purchases"
          variant="plain"
          isBusy={activity === 'restore'}
          disabled={activity === 'buy'}
          onPress={() => showOutcome(subscription.restore)}
        />
        <Text variant="caption" tone="textSecondary" style={styles.terms}>
          Renews automatically
          {selectedPlan ? ` at ${formatPlanPrice(selectedPlan)}` : ''} unless
          you cancel in your {billing.storeName} account at least a day before.
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  form: {gap: SPACING.md},
  unavailable: {
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  centred: {textAlign: 'center'},
  buttons: {gap: SPACING.xs, paddingTop: SPACING.xs},
  mainButton: {minHeight: 52},
  terms: {fontSize: 12, lineHeight: 17, textAlign: 'center'},
});

import {captureScreen, setStandInState} from '../e2e/support';
import {openTab, pressButton} from '../e2e/support/prompts';

const VARIANT = {isVariant: true};

async function openPaywall(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'See plans');
  await page.getByText('A good question').waitFor();
}

captureScreen('paywall', {}, openPaywall);

captureScreen('paywall_loading', VARIANT, async page => {
  await page.evaluate(() => {
    window.dayleaf.services.billing.getProducts = () => new Promise(() => {});
  });
  await openPaywall(page);
});

for (const [purchase, message] of [
  ['cancelled', 'You haven’t been charged'],
  ['pending', 'Prompts unlock as soon as'],
  ['refused', 'The store couldn’t complete that'],
]) {
  const options = {...VARIANT, purchase};
  captureScreen(`paywall_${purchase}`, options, async page => {
    await openPaywall(page);
    await pressButton(page, 'Buy annual plan');
    await page.getByText(message).waitFor();
  });
}

captureScreen('paywall_nothing_to_restore', VARIANT, async page => {
  await openPaywall(page);
  await pressButton(page, 'Restore purchases');
  await page.getByText('No active subscription').waitFor();
});

captureScreen(
  'paywall_unreachable',
  {...VARIANT, billing: 'unreachable'},
  async page => {
    await openPaywall(page);
    await page.getByRole('button', {name: 'Try again'}).waitFor();
  },
);

for (const name of ['Terms', 'Privacy']) {
  captureScreen(`legal_${name.toLowerCase()}`, VARIANT, async page => {
    await openPaywall(page);
    await page.getByRole('link', {name, exact: true}).click();
    await page.getByRole('button', {name: 'Back'}).waitFor();
  });
}

async function showSubscriptionSection(page) {
  await openTab(page, 'Settings');
  await page
    .getByText('Dayleaf Plus')
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

for (const entitlement of ['none', 'active', 'pending', 'expired']) {
  const options = {...VARIANT, entitlement};
  captureScreen(
    `subscription_${entitlement}`,
    options,
    showSubscriptionSection,
  );
}

captureScreen(
  'subscription_offline',
  {...VARIANT, entitlement: 'active'},
  async page => {
    await showSubscriptionSection(page);
    await setStandInState(page, 'billing', 'unreachable');
    // Setting the state again makes the app check its entitlement.
    await setStandInState(page, 'entitlement', 'active');
    await page.getByText('Plus works offline until').waitFor();
  },
);

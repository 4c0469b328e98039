import {expect, openApp, reloadApp, setStandInState, test} from './support';
import {
  getPromptCards,
  openTab,
  pressButton,
  typeResponse,
} from './support/prompts';

const getPaywall = page => page.getByRole('heading', {name: 'A good question'});

async function openPaywall(page, states) {
  await openApp(page, states);
  await openTab(page, 'Guided');
  await getPromptCards(page).first().click();
  await getPaywall(page).waitFor();
}

async function answerPromptAndLapse(page) {
  await openApp(page, {entitlement: 'active'});
  await openTab(page, 'Guided');
  await typeResponse(page, 0, 'Written while subscribed');
  await setStandInState(page, 'entitlement', 'expired');
}

test('acceptance check 6: buying the monthly plan opens the tapped prompt', async ({
  page,
}) => {
  await openApp(page, {entitlement: 'none'});
  await openTab(page, 'Guided');
  const card = getPromptCards(page).nth(2);
  const promptText = (await card.innerText()).split('\n').pop();
  await card.click();
  await expect(getPaywall(page)).toBeVisible();

  await page.getByRole('radio', {name: 'Monthly, £2.99 a month'}).click();
  await pressButton(page, 'Buy monthly plan');
  await expect(page.getByTestId('editor-page')).toBeVisible();
  await expect(page.getByText(promptText).filter({visible: true})).toHaveCount(
    1,
  );

  await pressButton(page, 'Back');
  await expect(getPromptCards(page)).toHaveCount(5);
});

test('acceptance check 9: after expiry, responses stay editable and new prompts are locked', async ({
  page,
}) => {
  await answerPromptAndLapse(page);
  await getPromptCards(page).first().click();
  await expect(page.getByRole('textbox')).toHaveValue(
    'Written while subscribed',
  );
  await page.getByRole('textbox').fill('Edited afterwards');
  await pressButton(page, 'Back');
  await getPromptCards(page).nth(1).click();
  await expect(getPaywall(page)).toBeVisible();

  await reloadApp(page);
  await openTab(page, 'Guided');
  await getPromptCards(page).first().click();
  await expect(page.getByRole('textbox')).toHaveValue('Edited afterwards');
});

test('a lapsed subscriber restores a trashed response from its card', async ({
  page,
}) => {
  await answerPromptAndLapse(page);
  await getPromptCards(page).first().click();
  await pressButton(page, 'More');
  await page.getByRole('menuitem', {name: 'Move to Trash'}).click();
  await getPromptCards(page).filter({hasText: 'In Trash'}).click();
  await pressButton(page, 'Restore');
  await expect(page.getByRole('textbox')).toHaveValue(
    'Written while subscribed',
  );
});

for (const [purchase, message] of [
  ['cancelled', 'The purchase was cancelled'],
  ['refused', 'The store couldn’t complete that'],
  ['pending', 'Your purchase is waiting for approval'],
]) {
  test(`a ${purchase} purchase stays on the Paywall and says so`, async ({
    page,
  }) => {
    await openPaywall(page, {purchase});
    await pressButton(page, 'Buy annual plan');
    await expect(page.getByText(message)).toBeVisible();
    await expect(getPaywall(page)).toBeVisible();
  });
}

test('approval of a pending purchase opens the prompt', async ({page}) => {
  await openPaywall(page, {entitlement: 'pending'});
  await setStandInState(page, 'entitlement', 'active');
  await expect(page.getByTestId('editor-page')).toBeVisible();
});

test('Restore purchases opens the prompt', async ({page}) => {
  await openPaywall(page, {entitlement: 'restorable'});
  await pressButton(page, 'Restore purchases');
  await expect(page.getByTestId('editor-page')).toBeVisible();
});

test('the plans appear once the store is reachable', async ({page}) => {
  await openPaywall(page, {billing: 'unreachable'});
  await expect(page.getByText('The store can’t be reached')).toBeVisible();
  await setStandInState(page, 'billing', 'available');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('radio', {name: /^Annual/})).toBeChecked();
});

for (const [link, title] of [
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
]) {
  test(`the Paywall opens the ${title}`, async ({page}) => {
    await openPaywall(page);
    await page.getByRole('link', {name: link, exact: true}).click();
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
  });
}

test('a purchase from Settings returns there, subscribed', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'See plans');
  await pressButton(page, 'Buy annual plan');
  await expect(
    page.getByRole('link', {name: 'Manage subscription'}),
  ).toBeVisible();
  await expect(page.getByText('Dayleaf Plus · Annual')).toBeVisible();
});

import {createRegistry} from '../../dev/panel/registry';
import {DAY_MS} from '../../src/utils/dates';
import {createDeferred} from '../support/deferred';
import {launchTestStores} from '../support/launch_test_stores';
import {createMemoryStorage} from '../support/memory_storage';

const MONTHLY_ID = 'app.dayleaf.plus.monthly';
const EXPIRES_AT = Date.parse('2026-06-01T12:00Z');
const GRACE_END = EXPIRES_AT + 3 * DAY_MS;
const ACTIVE = {active: true, productId: MONTHLY_ID, expiresAt: EXPIRES_AT};
const INACTIVE = {active: false, productId: null, expiresAt: null};

const settlePromises = () => jest.advanceTimersByTimeAsync(0);

/** `states` are the fakes' initial states. Resolves after the launch check. */
async function launch(states = {}, options = {}) {
  const {root, services, registry} = await launchTestStores({
    registry: createRegistry(states),
    ...options,
  });
  await settlePromises();
  const {subscription} = root;
  return {root, subscription, billing: services.billing, registry};
}

async function launchOffline({time, cache = {...ACTIVE, lastCheckedAt: 0}}) {
  jest.setSystemTime(time);
  const settingsStorage = createMemoryStorage();
  await settingsStorage.setItem('entitlement', JSON.stringify(cache));
  return launch({billing: 'unreachable'}, {settingsStorage});
}

async function resumeApp({lifecycle}) {
  lifecycle.setAppState('background');
  lifecycle.setAppState('active');
  await settlePromises();
}

beforeEach(() =>
  jest.useFakeTimers({
    now: EXPIRES_AT - 10 * DAY_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterAll(() => jest.useRealTimers());

describe('the entitlement', () => {
  test.each([
    ['none', 'none'],
    ['active', 'active'],
    ['expired', 'ended'],
    ['pending', 'pending'],
  ])('is checked on launch: %s is %s', async (entitlement, expectedStatus) => {
    const {subscription} = await launch({entitlement});
    expect(subscription.status).toBe(expectedStatus);
    expect(subscription.isEntitled).toBe(entitlement === 'active');
  });

  test('is checked on resume', async () => {
    const {root, subscription, billing} = await launch({entitlement: 'active'});
    billing.currentEntitlement = async () => INACTIVE;
    await resumeApp(root);
    expect(subscription.isEntitled).toBe(false);
  });

  test('is revoked by a refund', async () => {
    const {subscription, registry} = await launch({entitlement: 'active'});
    registry.setState('entitlement', 'refunded');
    await settlePromises();
    expect(subscription.status).toBe('ended');
  });

  test('holds past expiresAt while the store confirms it', async () => {
    const {subscription, billing} = await launch();
    jest.setSystemTime(GRACE_END + DAY_MS);
    billing.currentEntitlement = async () => ({...ACTIVE, isPending: false});
    await subscription.checkEntitlement();
    expect(subscription.isEntitled).toBe(true);
  });

  test('ignores an answer that a purchase has overtaken', async () => {
    const {subscription, billing} = await launch();
    const answer = createDeferred();
    jest
      .spyOn(billing, 'currentEntitlement')
      .mockReturnValueOnce(answer.promise);
    const slowCheck = subscription.checkEntitlement();
    await subscription.buy(MONTHLY_ID);
    answer.resolve(INACTIVE);
    await slowCheck;
    expect(subscription.isEntitled).toBe(true);
  });
});

describe('with the store unreachable', () => {
  test.each([
    ['before expiresAt', EXPIRES_AT - 1, 'active'],
    ['at expiresAt plus 3 days', GRACE_END, 'active'],
    ['1 ms after expiresAt plus 3 days', GRACE_END + 1, 'unconfirmed'],
  ])('the cached entitlement %s', async (_, time, expectedStatus) => {
    const {subscription} = await launchOffline({time});
    expect(subscription.status).toBe(expectedStatus);
  });

  test('the grace period also ends while the app stays open', async () => {
    const {subscription} = await launchOffline({time: GRACE_END - 1000});
    await jest.advanceTimersByTimeAsync(1000);
    expect(subscription.isEntitled).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(subscription.isEntitled).toBe(false);
  });

  test('a damaged cache grants nothing', async () => {
    const {subscription} = await launchOffline({
      time: EXPIRES_AT,
      cache: {active: true},
    });
    expect(subscription.status).toBe('none');
  });

  test.each([
    ['active', true],
    ['refunded', false],
  ])('the last answer, %s, survives a restart', async (state, isEntitled) => {
    const settingsStorage = createMemoryStorage();
    await launch({entitlement: 'active'}, {settingsStorage});
    await launch({entitlement: state}, {settingsStorage});
    const {subscription} = await launch(
      {billing: 'unreachable'},
      {settingsStorage},
    );
    expect(subscription.isEntitled).toBe(isEntitled);
  });

  test('the plans load on a retry', async () => {
    const {subscription, registry} = await launch({billing: 'unreachable'});
    await subscription.loadProducts();
    expect(subscription.productsStatus).toBe('unreachable');
    registry.setState('billing', 'available');
    await subscription.loadProducts();
    expect(subscription.products).toHaveLength(2);
  });
});

describe('a purchase', () => {
  test.each([
    [{purchase: 'success'}, 'purchased', 'active'],
    [{purchase: 'cancelled'}, 'cancelled', 'none'],
    [{purchase: 'pending'}, 'pending', 'pending'],
    [{purchase: 'refused'}, 'refused', 'none'],
    [{billing: 'unreachable'}, 'unreachable', 'none'],
  ])('with %j is %s', async (states, expectedOutcome, expectedStatus) => {
    const {subscription} = await launch(states);
    expect(await subscription.buy(MONTHLY_ID)).toBe(expectedOutcome);
    await settlePromises();
    expect(subscription.status).toBe(expectedStatus);
  });

  test('that is pending entitles once it is approved', async () => {
    const {subscription, registry} = await launch({purchase: 'pending'});
    await subscription.buy(MONTHLY_ID);
    registry.setState('entitlement', 'active');
    await settlePromises();
    expect(subscription.isEntitled).toBe(true);
  });

  test('entitles even if the check after it fails', async () => {
    const {subscription, billing} = await launch();
    billing.currentEntitlement = () => Promise.reject({code: 'unreachable'});
    await subscription.buy(MONTHLY_ID);
    await settlePromises();
    expect(subscription.isEntitled).toBe(true);
  });

  test('starts once for a double tap', async () => {
    const {subscription, billing} = await launch();
    jest.spyOn(billing, 'buy');
    await Promise.all([
      subscription.buy(MONTHLY_ID),
      subscription.buy(MONTHLY_ID),
    ]);
    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  test('does not engage the app lock', async () => {
    const {root, subscription, billing} = await launch();
    await root.lock.setEnabled(true);
    billing.buy = async () => {
      root.lifecycle.setAppState('background');
      return {status: 'cancelled'};
    };
    await subscription.buy(MONTHLY_ID);
    expect(root.lock.isLocked).toBe(false);
  });
});

describe('a restore', () => {
  test.each([
    [{entitlement: 'restorable'}, 'restored', true],
    [{entitlement: 'expired'}, 'nothingToRestore', false],
    [{entitlement: 'pending'}, 'pending', false],
    [{billing: 'unreachable'}, 'unreachable', false],
  ])('with %j is %s', async (states, expectedOutcome, isEntitled) => {
    const {subscription} = await launch(states);
    expect(await subscription.restore()).toBe(expectedOutcome);
    expect(subscription.isEntitled).toBe(isEntitled);
  });
});

import {createNativeError, loadPlatform} from '../support/load_platform';

const MONTHLY = 'app.dayleaf.plus.monthly';
const ANNUAL = 'app.dayleaf.plus.annual';
const TRANSACTION = {
  productId: MONTHLY,
  isVerified: true,
  isRevoked: false,
  expiresAt: Date.UTC(2100, 0),
};

let reactNative;
let storeKit;
let billing;

beforeEach(() => {
  storeKit = {
    getProducts: jest.fn(async () => [
      {id: ANNUAL, displayPrice: '£24.99'},
      {id: MONTHLY, displayPrice: '£2.99'},
    ]),
    getCurrentEntitlements: jest.fn(async () => []),
    purchase: jest.fn(),
    synchronise: jest.fn(async () => {}),
    addListener() {},
    removeListeners() {},
  };
  reactNative = loadPlatform('ios', {DayleafStoreKit: storeKit});
  billing =
    require('../../../src/platform/billing/store_kit_billing').createStoreKitBilling();
});

describe('getProducts', () => {
  test('lists the monthly and then the annual plan', async () => {
    expect(await billing.getProducts()).toEqual([
      {id: MONTHLY, period: 'month', displayPrice: '£2.99'},
      {id: ANNUAL, period: 'year', displayPrice: '£24.99'},
    ]);
  });

  test('is refused when the store sells neither plan', async () => {
    storeKit.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'refused',
    });
  });
});

describe('buy', () => {
  test.each([
    ['verified', 'purchased'],
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
  ])('maps the outcome %s to %s', async (outcome, status) => {
    storeKit.purchase.mockResolvedValue(outcome);

    expect(await billing.buy(MONTHLY)).toEqual({status});
  });

  test('is cancelled when StoreKit throws userCancelled', async () => {
    storeKit.purchase.mockRejectedValue(createNativeError('userCancelled'));

    expect(await billing.buy(MONTHLY)).toEqual({status: 'cancelled'});
  });

  test('is refused for an unverified transaction', async () => {
    storeKit.purchase.mockResolvedValue('unverified');

    await expect(billing.buy(MONTHLY)).rejects.toMatchObject({code: 'refused'});
  });

  test.each([
    ['networkError', 'unreachable'],
    ['unknown', 'refused'],
  ])('maps the error %s to %s', async (nativeCode, code) => {
    storeKit.purchase.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.buy(MONTHLY)).rejects.toMatchObject({code});
  });
});

describe('currentEntitlement', () => {
  test('reports the subscription that expires last', async () => {
    const expiresAt = TRANSACTION.expiresAt + 1;
    storeKit.getCurrentEntitlements.mockResolvedValue([
      TRANSACTION,
      {...TRANSACTION, productId: ANNUAL, expiresAt},
    ]);

    expect(await billing.currentEntitlement()).toEqual({
      active: true,
      productId: ANNUAL,
      expiresAt,
      isPending: false,
    });
  });

  test.each([
    ['in billing grace', true, {expiresAt: 0}],
    ['refunded', false, {isRevoked: true}],
    ['unverified', false, {isVerified: false}],
    ['for another product', false, {productId: 'other'}],
  ])('a transaction %s gives active %s', async (_, active, fields) => {
    storeKit.getCurrentEntitlements.mockResolvedValue([
      {...TRANSACTION, ...fields},
    ]);

    expect(await billing.currentEntitlement()).toMatchObject({active});
  });

  test('is unreachable when it finds nothing offline', async () => {
    storeKit.getProducts.mockRejectedValue(createNativeError('networkError'));

    await expect(billing.currentEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('grants nothing while a purchase awaits approval', async () => {
    storeKit.purchase.mockResolvedValue('pending');
    await billing.buy(MONTHLY);

    expect(await billing.currentEntitlement()).toMatchObject({
      active: false,
      isPending: true,
    });
  });
});

describe('restore', () => {
  test('reports what the synchronisation found', async () => {
    storeKit.synchronise.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restore()).toMatchObject({active: true});
  });

  test('does not fail when the sign-in is declined', async () => {
    storeKit.synchronise.mockRejectedValue(createNativeError('userCancelled'));

    expect(await billing.restore()).toMatchObject({active: false});
  });
});

test('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  reactNative.DeviceEventEmitter.emit('dayleafPurchasesChanged');
  unsubscribe();
  reactNative.DeviceEventEmitter.emit('dayleafPurchasesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});

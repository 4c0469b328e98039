import {createNativeError, loadPlatform} from '../support/load_platform';

const MONTHLY = 'app.dayleaf.plus.monthly';
const ANNUAL = 'app.dayleaf.plus.annual';
const PURCHASE = {
  productId: MONTHLY,
  token: 'purchase-token',
  state: 1,
  purchaseTime: new Date(2026, 2, 10).getTime(),
  isAcknowledged: false,
  isSuspended: false,
};
const PENDING_PURCHASE = {...PURCHASE, state: 2};

let playBilling;
let billing;

beforeEach(() => {
  playBilling = {
    getOffers: jest.fn(async () => [
      {id: MONTHLY, offerId: 'trial', offerToken: 'trial', displayPrice: '£1'},
      {id: MONTHLY, offerId: null, offerToken: 'base', displayPrice: '£2.99'},
    ]),
    getPurchases: jest.fn(async () => []),
    purchase: jest.fn(async () => [PURCHASE]),
    acknowledgePurchase: jest.fn(async () => {}),
  };
  loadPlatform('android', {DayleafPlayBilling: playBilling});
  billing =
    require('../../../src/platform/billing/play_billing').createPlayBilling();
});

afterEach(() => jest.useRealTimers());

test('lists base plans and leaves out offers', async () => {
  expect(await billing.getProducts()).toEqual([
    {id: MONTHLY, period: 'month', displayPrice: '£2.99'},
  ]);
});

describe('buy', () => {
  test('purchases the base plan', async () => {
    expect(await billing.buy(MONTHLY)).toEqual({status: 'purchased'});
    expect(playBilling.purchase).toHaveBeenCalledWith(MONTHLY, 'base');
  });

  test('acknowledges the purchase', async () => {
    await billing.buy(MONTHLY);

    expect(playBilling.acknowledgePurchase).toHaveBeenCalledWith(
      PURCHASE.token,
    );
  });

  test('reports a pending payment', async () => {
    playBilling.purchase.mockResolvedValue([PENDING_PURCHASE]);

    expect(await billing.buy(MONTHLY)).toEqual({status: 'pending'});
  });

  test('reports a cancellation', async () => {
    playBilling.purchase.mockRejectedValue(createNativeError('1'));

    expect(await billing.buy(MONTHLY)).toEqual({status: 'cancelled'});
  });

  test('does not sell a second plan to a subscriber', async () => {
    playBilling.getPurchases.mockResolvedValue([
      {...PURCHASE, productId: ANNUAL},
    ]);

    expect(await billing.buy(MONTHLY)).toEqual({status: 'purchased'});
    expect(playBilling.purchase).not.toHaveBeenCalled();
  });

  test('succeeds when Play finds the plan already owned', async () => {
    playBilling.purchase.mockImplementation(async () => {
      playBilling.getPurchases.mockResolvedValue([PURCHASE]);
      throw createNativeError('7');
    });

    expect(await billing.buy(MONTHLY)).toEqual({status: 'purchased'});
  });

  test('is refused when the owned plan grants nothing', async () => {
    playBilling.purchase.mockRejectedValue(createNativeError('7'));

    await expect(billing.buy(MONTHLY)).rejects.toMatchObject({code: 'refused'});
  });

  test('is refused for a product without a base plan', async () => {
    await expect(billing.buy(ANNUAL)).rejects.toMatchObject({code: 'refused'});
  });

  test.each([
    ['12', 'unreachable'],
    ['-1', 'unreachable'],
    ['3', 'refused'],
  ])('maps response code %s to %s', async (responseCode, code) => {
    playBilling.purchase.mockRejectedValue(createNativeError(responseCode));

    await expect(billing.buy(MONTHLY)).rejects.toMatchObject({code});
  });
});

describe('currentEntitlement', () => {
  test('estimates the expiry as the next renewal', async () => {
    jest.useFakeTimers({now: new Date(2026, 5, 20)});
    playBilling.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.currentEntitlement()).toEqual({
      active: true,
      productId: MONTHLY,
      expiresAt: new Date(2026, 6, 10).getTime(),
      isPending: false,
    });
  });

  test.each([
    ['refunded or expired', []],
    ['suspended', [{...PURCHASE, isSuspended: true}]],
    ['pending', [PENDING_PURCHASE]],
    ['for another product', [{...PURCHASE, productId: 'other'}]],
  ])('grants nothing for a purchase that is %s', async (_, purchases) => {
    playBilling.getPurchases.mockResolvedValue(purchases);

    expect(await billing.currentEntitlement()).toMatchObject({active: false});
  });

  test.each([
    ['pending', PENDING_PURCHASE],
    ['acknowledged', {...PURCHASE, isAcknowledged: true}],
  ])('does not acknowledge a purchase that is %s', async (_, purchase) => {
    playBilling.getPurchases.mockResolvedValue([purchase]);

    await billing.currentEntitlement();

    expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  describe('when the acknowledgement fails', () => {
    beforeEach(() => {
      playBilling.getPurchases.mockResolvedValue([PURCHASE]);
      playBilling.acknowledgePurchase.mockRejectedValue(
        createNativeError('12'),
      );
    });

    test('keeps the entitlement', async () => {
      expect(await billing.currentEntitlement()).toMatchObject({active: true});
    });

    test('tries again at the next check', async () => {
      await billing.currentEntitlement();
      await billing.currentEntitlement();

      expect(playBilling.acknowledgePurchase).toHaveBeenCalledTimes(2);
    });
  });

  test('is unreachable, not inactive, when Play does not answer', async () => {
    playBilling.getPurchases.mockRejectedValue(createNativeError('2'));

    await expect(billing.currentEntitlement()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

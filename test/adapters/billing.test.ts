import { setPlatform } from './setPlatform';
import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import { createBilling } from '../../src/adapters/billing';

const OPTIONS = { productId: 'pro_annual', applicationId: 'com.example.amaina' };
const STORE_ERROR = new Error('Play Billing responseCode 2');

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { token: 'token-1', state: 'purchased', isAcknowledged: true, ...overrides };
}

function setUpBilling(purchases: StorePurchase[] = []) {
  const store: jest.Mocked<Required<StoreBillingModule>> = {
    getPrice: jest.fn().mockResolvedValue('R$ 149,90'),
    purchaseProduct: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { store, billing: createBilling(store, OPTIONS) };
}

jest.useFakeTimers();

describe('getOffer', () => {
  it("returns the store's price for the configured product", async () => {
    const { store, billing } = setUpBilling();
    expect(await billing.getOffer()).toEqual({ price: 'R$ 149,90' });
    expect(store.getPrice).toHaveBeenCalledWith('pro_annual');
  });

  it('returns null when the store lacks the product', async () => {
    const { store, billing } = setUpBilling();
    store.getPrice.mockResolvedValue(null);
    expect(await billing.getOffer()).toBeNull();
  });

  it('returns null when the store fails', async () => {
    const { store, billing } = setUpBilling();
    store.getPrice.mockRejectedValue(STORE_ERROR);
    expect(await billing.getOffer()).toBeNull();
  });
});

describe('getStatus', () => {
  it('returns free without a purchase', async () => {
    expect(await setUpBilling().billing.getStatus()).toBe('free');
  });

  it.each([
    ['pro', 'purchased'],
    ['free', 'pending'],
    ['free', 'inactive'],
  ] as const)('returns %s when the purchase is %s', async (expectedStatus, state) => {
    expect(await setUpBilling([buildPurchase({ state })]).billing.getStatus()).toBe(expectedStatus);
  });

  it('returns unknown when the store fails', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockRejectedValue(STORE_ERROR);
    expect(await billing.getStatus()).toBe('unknown');
  });

  it('returns unknown when the store does not answer within 10 s', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockReturnValue(new Promise(() => {}));
    const status = billing.getStatus();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await status).toBe('unknown');
  });

  it.each([
    ['android', 1, 'purchased'],
    ['android', 0, 'pending'],
    ['android', 0, 'inactive'],
    ['ios', 1, 'purchased'],
    ['ios', 1, 'inactive'],
  ] as const)(
    'on %s sends %i acknowledgements for state %s',
    async (platform, callCount, state) => {
      setPlatform(platform);
      const { store, billing } = setUpBilling([buildPurchase({ state, isAcknowledged: false })]);
      await billing.getStatus();
      expect(store.acknowledgePurchase).toHaveBeenCalledTimes(callCount);
    },
  );

  it('does not acknowledge a purchase twice', async () => {
    const { store, billing } = setUpBilling([buildPurchase()]);
    await billing.getStatus();
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('returns pro when only the acknowledgement fails', async () => {
    const { store, billing } = setUpBilling([buildPurchase({ isAcknowledged: false })]);
    store.acknowledgePurchase.mockRejectedValue(STORE_ERROR);
    expect(await billing.getStatus()).toBe('pro');
  });
});

describe('buySubscription', () => {
  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['failed', 'inactive'],
  ] as const)('returns %s when the store reports %s', async (expectedOutcome, result) => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue(result);
    expect(await billing.buySubscription()).toBe(expectedOutcome);
  });

  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['failed', 'inactive'],
  ] as const)('returns %s when an already owned purchase is %s', async (expectedOutcome, state) => {
    const { store, billing } = setUpBilling([buildPurchase({ state })]);
    store.purchaseProduct.mockResolvedValue('already_owned');
    expect(await billing.buySubscription()).toBe(expectedOutcome);
  });

  it('acknowledges the new purchase', async () => {
    const { store, billing } = setUpBilling([buildPurchase({ isAcknowledged: false })]);
    await billing.buySubscription();
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('returns purchased when the query after the payment fails', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockRejectedValue(STORE_ERROR);
    expect(await billing.buySubscription()).toBe('purchased');
  });

  it('opens one purchase sheet for concurrent calls', async () => {
    const { store, billing } = setUpBilling();
    await Promise.all([billing.buySubscription(), billing.buySubscription()]);
    expect(store.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  it('allows another attempt after a failure', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValueOnce(STORE_ERROR);
    expect(await billing.buySubscription()).toBe('failed');
    expect(await billing.buySubscription()).toBe('purchased');
  });
});

describe('restorePurchases', () => {
  it('finds a purchase that appears only after the App Store sync', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([buildPurchase()]);
    });
    expect(await billing.restorePurchases()).toBe('pro');
  });

  it('returns a definite status on Google Play, which has no sync', async () => {
    const billing = createBilling({ ...setUpBilling().store, syncPurchases: undefined }, OPTIONS);
    expect(await billing.restorePurchases()).toBe('free');
  });

  it.each([
    ['unknown', 'no', []],
    ['pro', 'a', [buildPurchase()]],
  ])(
    'returns %s after a failed sync with %s local purchase',
    async (expectedStatus, _, purchases) => {
      const { store, billing } = setUpBilling(purchases);
      store.syncPurchases.mockRejectedValue(new Error('userCancelled'));
      expect(await billing.restorePurchases()).toBe(expectedStatus);
    },
  );
});

it('listens to onPurchasesChanged until unsubscribed', () => {
  const { store, billing } = setUpBilling();
  const [listener, remove] = [jest.fn(), jest.fn()];
  store.addListener.mockReturnValue({ remove });
  billing.subscribeToUpdates(listener)();
  expect(store.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalled();
});

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?sku=pro_annual&package=com.example.amaina',
  ],
] as const)("returns the store's management URL on %s", (platform, expectedUrl) => {
  setPlatform(platform);
  expect(setUpBilling().billing.getManagementUrl()).toBe(expectedUrl);
});

it.each([
  ['getOffer', null],
  ['getStatus', 'unknown'],
  ['restorePurchases', 'unknown'],
  ['buySubscription', 'failed'],
] as const)('without the native module, %s returns %s', async (methodName, expectedResult) => {
  expect(await createBilling(null, OPTIONS)[methodName]()).toBe(expectedResult);
});

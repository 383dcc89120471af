import type { SubscriptionStatus } from '../../src/core/billing';
import { createSubscription } from '../../src/store/subscription';
import {
  loadFixtureRecords,
  loadSavedRecords,
  openFixtureStores,
  openStores,
} from '../support/storeFixtures';

async function openSubscription(initialStatus: 'pro' | 'free') {
  const { backend, services, stores } = await openFixtureStores();
  const { billing } = services;
  const subscription = createSubscription(stores, services);
  await billing.setStatus(initialStatus);
  await subscription.checkStatus();

  /** Returns the function that delivers the store's answer to this check. */
  function startSlowCheck() {
    let resolveStatus: (status: SubscriptionStatus) => void;
    jest
      .spyOn(billing, 'getStatus')
      .mockReturnValueOnce(new Promise((resolve) => (resolveStatus = resolve)));
    const check = subscription.checkStatus();
    return (status: SubscriptionStatus) => {
      resolveStatus(status);
      return check;
    };
  }

  const isPro = () => stores.settings.getState().isPro;
  return { backend, stores, billing, subscription, startSlowCheck, isPro };
}

it('keeps a purchase across a restart', async () => {
  const { backend, subscription } = await openSubscription('free');
  expect(await subscription.buySubscription()).toBe('purchased');
  expect((await openStores(backend)).stores.settings.getState().isPro).toBe(true);
});

it.each(['pending', 'cancelled', 'failed'] as const)(
  'stays free after a %s purchase',
  async (outcome) => {
    const { billing, subscription, isPro } = await openSubscription('free');
    billing.nextOutcome = outcome;
    expect(await subscription.buySubscription()).toBe(outcome);
    expect(isPro()).toBe(false);
  },
);

it('grants a purchase on a full disk, and reports the failed save', async () => {
  const { backend, stores, subscription, isPro } = await openSubscription('free');
  backend.shouldFailWrite = (key) => key.endsWith('settings');
  await subscription.buySubscription();
  expect(isPro()).toBe(true);
  expect(stores.status.getState().hasStorageFailed).toBe(true);
});

it.each(['checkStatus', 'restorePurchases'] as const)(
  'keeps Pro when %s cannot reach the store',
  async (operation) => {
    const { billing, subscription, isPro } = await openSubscription('pro');
    billing.isAvailable = false;
    await subscription[operation]();
    expect(isPro()).toBe(true);
  },
);

it('keeps the log and every other record after a lapse', async () => {
  const { backend, billing, subscription, isPro } = await openSubscription('pro');
  await billing.setStatus('free');
  await subscription.checkStatus();
  expect(isPro()).toBe(false);
  expect(await loadSavedRecords(backend)).toEqual(await loadFixtureRecords());
});

it.each(['buySubscription', 'restorePurchases', 'checkStatus'] as const)(
  'does not let an earlier, slower check undo the Pro that %s found',
  async (operation) => {
    const { billing, subscription, startSlowCheck, isPro } = await openSubscription('free');
    const answerCheck = startSlowCheck();
    await billing.setStatus('pro');
    await subscription[operation]();
    await answerCheck('free');
    expect(isPro()).toBe(true);
  },
);

it('applies a slow answer when the later check could not reach the store', async () => {
  const { billing, subscription, startSlowCheck, isPro } = await openSubscription('free');
  const answerCheck = startSlowCheck();
  billing.isAvailable = false;
  await subscription.checkStatus();
  await answerCheck('pro');
  expect(isPro()).toBe(true);
});

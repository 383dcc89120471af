import { createEmitter } from './emitter';
import type { StorageBackend } from './storage';
import type { Billing, PurchaseOutcome, SubscriptionStatus } from '../../src/core/billing';

const STATUS_KEY = 'dev/billing';

export interface FakeBilling extends Billing {
  isAvailable: boolean;
  delayMs: number;
  nextOutcome: PurchaseOutcome;
  /** Simulates a lapse, or a pending payment that is approved. */
  setStatus(status: 'pro' | 'free'): Promise<void>;
}

/** The subscription is kept in `backend`, so it survives a reload as a store account would. */
export function createFakeBilling(backend: StorageBackend): FakeBilling {
  const updates = createEmitter();

  async function waitForStore(): Promise<void> {
    if (billing.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    await waitForStore();
    if (!billing.isAvailable) return 'unknown';
    return (await backend.getItem(STATUS_KEY)) === 'pro' ? 'pro' : 'free';
  }

  const billing: FakeBilling = {
    isAvailable: true,
    delayMs: 0,
    nextOutcome: 'purchased',
    async setStatus(status) {
      await backend.setItem(STATUS_KEY, status);
      updates.emitValue();
    },
    async getOffer() {
      await waitForStore();
      return billing.isAvailable ? { price: 'US$29.99' } : null;
    },
    async buySubscription() {
      await waitForStore();
      if (billing.nextOutcome === 'purchased') await backend.setItem(STATUS_KEY, 'pro');
      return billing.nextOutcome;
    },
    getStatus,
    restorePurchases: getStatus,
    subscribeToUpdates: updates.addListener,
    getManagementUrl: () => 'https://play.google.com/store/account/subscriptions',
  };
  return billing;
}

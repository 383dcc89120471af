import type { Stores } from './createStores';
import { reportStorageFailure, updateSettings } from './settingsActions';
import type { PurchaseOutcome, SubscriptionStatus } from '../core/billing';
import type { Services } from '../core/services';

/** The only code that changes the tier, and only to what the store reports. */
export function createSubscription(stores: Stores, { billing, clock }: Services) {
  let purchaseCount = 0;

  /** The tier applies even when it cannot be saved. */
  async function applyStatus(status: SubscriptionStatus): Promise<void> {
    if (status === 'unknown') return;
    await updateSettings(stores, { isPro: status === 'pro', proCheckedAt: clock.getTime() }).catch(
      () => reportStorageFailure(stores),
    );
  }

  return {
    async checkStatus(): Promise<void> {
      const initialPurchaseCount = purchaseCount;
      const status = await billing.getStatus();
      // An answer requested before a purchase completed must not undo that purchase.
      if (purchaseCount === initialPurchaseCount) await applyStatus(status);
    },
    async buySubscription(): Promise<PurchaseOutcome> {
      const outcome = await billing.buySubscription();
      if (outcome === 'purchased') {
        purchaseCount += 1;
        await applyStatus('pro');
      }
      return outcome;
    },
    async restorePurchases(): Promise<SubscriptionStatus> {
      const status = await billing.restorePurchases();
      await applyStatus(status);
      return status;
    },
  };
}

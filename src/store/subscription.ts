import type { Stores } from './createStores';
import { reportStorageFailure, updateSettings } from './settingsActions';
import type { PurchaseOutcome, SubscriptionStatus } from '../core/billing';
import type { Services } from '../core/services';

/** The only code that changes the tier, and only to what the store reports. */
export function createSubscription(stores: Stores, { billing, clock }: Services) {
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  const createSequenceNumber = () => (lastSequenceNumber += 1);

  /** Ignores a `status` older than the applied one. The tier applies even when it cannot be saved. */
  async function applyStatus(
    status: SubscriptionStatus,
    sequenceNumber = createSequenceNumber(),
  ): Promise<void> {
    if (status === 'unknown' || sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    await updateSettings(stores, { isPro: status === 'pro', proCheckedAt: clock.getTime() }).catch(
      () => reportStorageFailure(stores),
    );
  }

  return {
    async checkStatus(): Promise<void> {
      // Numbered at the request, so that a slow answer cannot undo a later purchase or restore.
      const sequenceNumber = createSequenceNumber();
      await applyStatus(await billing.getStatus(), sequenceNumber);
    },
    async buySubscription(): Promise<PurchaseOutcome> {
      const outcome = await billing.buySubscription();
      if (outcome === 'purchased') await applyStatus('pro');
      return outcome;
    },
    async restorePurchases(): Promise<SubscriptionStatus> {
      const status = await billing.restorePurchases();
      await applyStatus(status);
      return status;
    },
  };
}

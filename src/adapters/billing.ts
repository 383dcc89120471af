import { Platform } from 'react-native';

import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import type { Billing, PurchaseOutcome, SubscriptionStatus } from '../core/billing';
import { waitWithTimeout } from '../core/tasks';
import { SECOND_MS } from '../domain/time';

/** Applies to calls without a user interface, which must not stall start-up or a background run. */
const STORE_TIMEOUT_MS = 10 * SECOND_MS;

interface BillingOptions {
  productId: string;
  applicationId: string;
}

function hasPurchaseState(purchases: StorePurchase[], state: StorePurchase['state']): boolean {
  return purchases.some((purchase) => purchase.state === state);
}

/**
 * Google Play refunds a paid purchase that is not acknowledged within 3 days, and accepts no other.
 * The App Store redelivers every transaction, expired ones too, until it is finished.
 */
function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return !isAcknowledged && (state === 'purchased' || Platform.OS === 'ios');
}

export function createBilling(
  nativeModule: StoreBillingModule | null,
  { productId, applicationId }: BillingOptions,
): Billing {
  let purchaseInProgress: Promise<PurchaseOutcome> | null = null;

  function getStore(): StoreBillingModule {
    if (!nativeModule) throw new Error('The StoreBilling native module is not linked');
    return nativeModule;
  }

  async function reconcilePurchases(): Promise<StorePurchase[]> {
    const purchases = await waitWithTimeout(getStore().getPurchases(productId), STORE_TIMEOUT_MS);
    // A failed acknowledgement does not change what the user paid for; the next call retries it.
    await Promise.allSettled(
      purchases
        .filter(needsAcknowledgement)
        .map(({ token }) =>
          waitWithTimeout(getStore().acknowledgePurchase(token), STORE_TIMEOUT_MS),
        ),
    );
    return purchases;
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    try {
      return hasPurchaseState(await reconcilePurchases(), 'purchased') ? 'pro' : 'free';
    } catch {
      return 'unknown';
    }
  }

  async function runPurchaseFlow(): Promise<PurchaseOutcome> {
    const result = await getStore().purchaseProduct(productId);
    if (result === 'already_owned') {
      const purchases = await reconcilePurchases();
      if (hasPurchaseState(purchases, 'purchased')) return 'purchased';
      return hasPurchaseState(purchases, 'pending') ? 'pending' : 'failed';
    }
    // The status check acknowledges the new purchase, and its failure does not undo the payment.
    if (result === 'purchased') await getStatus();
    return result === 'inactive' ? 'failed' : result;
  }

  return {
    getStatus,

    async getOffer() {
      try {
        const price = await waitWithTimeout(getStore().getPrice(productId), STORE_TIMEOUT_MS);
        return price ? { price } : null;
      } catch {
        return null;
      }
    },

    buySubscription() {
      purchaseInProgress ??= runPurchaseFlow()
        .catch((): PurchaseOutcome => 'failed')
        .finally(() => {
          purchaseInProgress = null;
        });
      return purchaseInProgress;
    },

    async restorePurchases() {
      try {
        await getStore().syncPurchases?.();
      } catch {
        // Unsynchronized records can prove a subscription, but not its absence.
        return (await getStatus()) === 'pro' ? 'pro' : 'unknown';
      }
      return getStatus();
    },

    subscribeToUpdates(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },

    getManagementUrl: () =>
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${applicationId}`,
  };
}

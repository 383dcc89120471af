import type { Unsubscribe } from './device';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';
/** `unknown` means that the store could not be reached, which leaves the tier unchanged. */
export type SubscriptionStatus = 'pro' | 'free' | 'unknown';

interface Offer {
  /** The annual price, formatted by the store. */
  price: string;
}

/** The annual subscription. No method rejects. */
export interface Billing {
  /** Null when the store or the product is unavailable. */
  getOffer(): Promise<Offer | null>;
  buySubscription(): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<SubscriptionStatus>;
  getStatus(): Promise<SubscriptionStatus>;
  /** Fires when the store reports a change outside a purchase call, such as an approved payment. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
  getManagementUrl(): string;
}

export type Tier = 'free' | 'pro';

export interface TierLimits {
  /** Local days shown, today included. */
  forecastDays: number;
  /** Days requested from the provider: the shown hours plus the later entries that they read. */
  requestDays: number;
  mapHours: number;
  maxCheckpoints: number;
  maxMorningFields: number;
  hasWindowAlerts: boolean;
  hasDecisionLog: boolean;
}

/** The tier limit that a user ran into, which the paywall highlights. */
export type ProFeature = Exclude<keyof TierLimits, 'requestDays'>;

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    forecastDays: 3,
    requestDays: 5,
    mapHours: 72,
    maxCheckpoints: 0,
    maxMorningFields: 1,
    hasWindowAlerts: false,
    hasDecisionLog: false,
  },
  pro: {
    forecastDays: 14,
    requestDays: 15,
    mapHours: 168,
    maxCheckpoints: 20,
    maxMorningFields: 5,
    hasWindowAlerts: true,
    hasDecisionLog: true,
  },
};

export function getTierLimits({ isPro }: { isPro: boolean }): TierLimits {
  return isPro ? TIER_LIMITS.pro : TIER_LIMITS.free;
}

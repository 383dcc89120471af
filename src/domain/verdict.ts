export const VERDICT_COLORS = ['green', 'amber', 'red', 'grey'] as const;
export type VerdictColor = (typeof VERDICT_COLORS)[number];
export type BreachColor = 'amber' | 'red';

export const REASONS = [
  'wind_high',
  'wind_low',
  'gust',
  'rain',
  'inversion',
  'deltaT_low',
  'deltaT_high',
  'frost',
  'kp',
  'heat',
  'low_sun',
  'cloud',
  'label_wind',
  'label_temperature',
  'label_humidity',
  'wind_direction',
  'rain_after',
  'data_missing',
] as const;
export type Reason = (typeof REASONS)[number];

/** The ForecastHour properties that checks read. */
export const METRICS = [
  'wind10',
  'wind120',
  'gust',
  'dirDeg',
  't2',
  'rh',
  'deltaT',
  'heatIndex',
  'inversionStrength',
  'rainMm',
  'rainProb',
  'cloudPct',
  'sunElevationDeg',
  'kp',
] as const;
export type Metric = (typeof METRICS)[number];

export interface Breach {
  reason: Reason;
  color: BreachColor;
  /** What `value` and `limit` measure. For `data_missing`, the input that is missing. */
  metric: Metric;
  /** Null for `data_missing`. For `dirDeg`, where the offending wind comes from. */
  value: number | null;
  /** Null for `data_missing`. For `dirDeg`, the bearing of the sensitive direction. */
  limit: number | null;
  /** Set when `value` belongs to a later hour within `rainfastHours`: how many hours later. */
  hoursAhead?: number;
}

export interface HourVerdict {
  time: number;
  color: VerdictColor;
  /** Red breaches first. Empty for green and grey. */
  breaches: readonly Breach[];
}

/** The distinct reasons of `breaches`, in order of first occurrence. */
export function listReasons(breaches: readonly Breach[]): Reason[] {
  return [...new Set(breaches.map((breach) => breach.reason))];
}

/** The worst color among the verdict's breaches of `metrics`; null when none is breached. */
export function findBreachColor(
  verdict: HourVerdict,
  metrics: readonly Metric[],
): BreachColor | null {
  return verdict.breaches.find((breach) => metrics.includes(breach.metric))?.color ?? null;
}

/** The reason that occurs in the most hours; a tie goes to the one that occurs first. */
export function findMostFrequentReason(verdicts: readonly HourVerdict[]): Reason | null {
  const hourCounts = new Map<Reason, number>();
  for (const reason of verdicts.flatMap((verdict) => listReasons(verdict.breaches))) {
    hourCounts.set(reason, (hourCounts.get(reason) ?? 0) + 1);
  }
  const [mostFrequent] = [...hourCounts].sort((first, second) => second[1] - first[1]);
  return mostFrequent?.[0] ?? null;
}

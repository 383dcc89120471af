import { INVERSION_LIMIT_C } from './meteorology';
import { METHODS, type MethodId } from './methods';
import { roundToDecimals } from './rounding';
import type { Rules } from './rules';
import type { BreachColor, Metric, Reason } from './verdict';

export type Comparison = '<' | '<=' | '>' | '>=';

/** Reads as: `reason` makes the hour `color` when `metric` `comparison` `limit`. */
export interface Threshold {
  reason: Reason;
  color: BreachColor;
  metric: Metric;
  comparison: Comparison;
  limit: number;
  /** When set, a value above it does not breach: the threshold is a band from `limit` to here. */
  upperLimit: number | null;
}

type ThresholdRow = [
  reason: Reason,
  color: BreachColor,
  metric: Metric,
  comparison: Comparison,
  limit: number | undefined,
  upperLimit?: number,
];

const SPRAY_ROWS: ThresholdRow[] = [
  ['deltaT_low', 'amber', 'deltaT', '<', 2],
  ['deltaT_high', 'red', 'deltaT', '>', 10],
  ['deltaT_high', 'amber', 'deltaT', '>=', 8],
  ['frost', 'amber', 't2', '<=', 0],
];

const KP_ROWS: ThresholdRow[] = [
  ['kp', 'red', 'kp', '>=', 6],
  ['kp', 'amber', 'kp', '>=', 5],
];

const HEAT_ROWS: ThresholdRow[] = [
  ['heat', 'red', 't2', '>=', 38],
  ['heat', 'amber', 't2', '>=', 32],
  ['heat', 'red', 'heatIndex', '>=', 38],
  ['heat', 'amber', 'heatIndex', '>=', 35],
];

const LIGHT_ROWS: ThresholdRow[] = [
  ['low_sun', 'amber', 'sunElevationDeg', '<', 20],
  ['cloud', 'amber', 'cloudPct', '>=', 20, 80],
];

function listProfileRows({ methodId, limits }: Rules): ThresholdRow[] {
  const { windMetric } = METHODS[methodId];
  return [
    ['wind_high', 'red', windMetric, '>', limits.windRedKmh],
    ['wind_high', 'amber', windMetric, '>=', limits.windAmberKmh],
    ['wind_low', 'amber', windMetric, '<', limits.windMinKmh > 0 ? limits.windMinKmh : undefined],
    ['gust', 'red', 'gust', '>', limits.gustRedKmh],
    ['gust', 'amber', 'gust', '>=', limits.gustAmberKmh],
    ['rain', 'red', 'rainMm', '>=', limits.rainRedMm],
    ['rain', 'amber', 'rainMm', '>=', limits.rainAmberMm],
    ['rain', 'red', 'rainProb', '>=', 70],
  ];
}

function listMethodRows(methodId: MethodId): ThresholdRow[] {
  const method = METHODS[methodId];
  const inversionColor = methodId === 'backpack' ? 'amber' : 'red';
  const rows: ThresholdRow[] = [];
  if (method.isSpray) {
    rows.push(['inversion', inversionColor, 'inversionStrength', '>', INVERSION_LIMIT_C]);
    rows.push(...SPRAY_ROWS);
  }
  if (method.usesKp) rows.push(...KP_ROWS);
  if (method.usesHeatStress) rows.push(...HEAT_ROWS);
  if (method.usesSun) rows.push(...LIGHT_ROWS);
  return rows;
}

function listLabelRows({ methodId, conditions: { labelLimits } }: Rules): ThresholdRow[] {
  return [
    ['label_wind', 'red', METHODS[methodId].windMetric, '>', labelLimits?.maxWindKmh],
    ['label_temperature', 'red', 't2', '<', labelLimits?.minTempC],
    ['label_temperature', 'red', 't2', '>', labelLimits?.maxTempC],
    ['label_humidity', 'red', 'rh', '<', labelLimits?.minRhPct],
  ];
}

/**
 * Every numeric threshold in force under `rules`. Thresholds that share a reason and a metric are
 * adjacent, red first. A row whose limit is undefined is not in force.
 */
export function listThresholds(rules: Rules): Threshold[] {
  const rows = [
    ...listProfileRows(rules),
    ...listMethodRows(rules.methodId),
    ...listLabelRows(rules),
  ];
  return rows.flatMap(([reason, color, metric, comparison, exactLimit, upperLimit = null]) => {
    if (exactLimit === undefined) return [];
    const limit = roundToDecimals(exactLimit, metric === 'rainMm' ? 2 : 1);
    return { reason, color, metric, comparison, limit, upperLimit };
  });
}

export function isThresholdBreached(threshold: Threshold, value: number): boolean {
  const { limit, upperLimit } = threshold;
  switch (threshold.comparison) {
    case '>=':
      return value >= limit && (upperLimit === null || value <= upperLimit);
    case '>':
      return value > limit;
    case '<':
      return value < limit;
    case '<=':
      return value <= limit;
  }
}

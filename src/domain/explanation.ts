import type { EvaluatedHour } from './evaluatedForecast';
import { getApplicableConditions, type Rules } from './rules';
import { isThresholdBreached, listThresholds, type Threshold } from './thresholds';
import type { Breach, Reason, VerdictColor } from './verdict';

/** A scale for one metric. Sizes and the position are fractions of its length. */
export interface Gauge {
  bands: { color: VerdictColor; size: number }[];
  position: number;
}

/** The scale extends this fraction of its span beyond the outermost limit or value. */
const GAUGE_MARGIN = 0.2;

/** Undefined for a breach that no numeric threshold causes: direction or missing data. */
export function findThreshold(breach: Breach, rules: Rules): Threshold | undefined {
  const reason = breach.reason === 'rain_after' ? 'rain' : breach.reason;
  return listThresholds(rules).find(
    (threshold) =>
      threshold.reason === reason &&
      threshold.metric === breach.metric &&
      breach.value !== null &&
      isThresholdBreached(threshold, breach.value),
  );
}

export function createGauge({ metric }: Threshold, value: number, rules: Rules): Gauge {
  const thresholds = listThresholds(rules).filter((threshold) => threshold.metric === metric);
  const limits = thresholds.flatMap(({ limit, upperLimit }) => [limit, upperLimit ?? limit]);
  const lowest = Math.min(0, value, ...limits);
  const highest = Math.max(value, ...limits);
  const margin = (highest - lowest) * GAUGE_MARGIN || 1;
  const min = lowest < 0 || limits.includes(0) ? lowest - margin : 0;
  const max = highest + margin;

  const edges = [...new Set([min, ...limits, max])].sort((first, second) => first - second);
  const bands = edges.slice(1).map((upperEdge, index) => {
    const lowerEdge = edges[index] ?? min;
    const colors = thresholds
      .filter((threshold) => isThresholdBreached(threshold, (lowerEdge + upperEdge) / 2))
      .map((threshold) => threshold.color);
    const color: VerdictColor = colors.includes('red') ? 'red' : (colors[0] ?? 'green');
    return { color, size: (upperEdge - lowerEdge) / (max - min) };
  });
  return { bands, position: (value - min) / (max - min) };
}

/** Each reason that `rules` can give, once per input, and whether the hour lacks that input. */
function listCheckInputs({ hour, verdict }: EvaluatedHour, rules: Rules) {
  const { sensitiveDirections, rainfastHours } = getApplicableConditions(rules);
  const inputs = listThresholds(rules)
    // The rain check needs only the amount.
    .filter(({ metric }) => metric !== 'rainProb')
    .map(({ reason, metric }) => ({ reason, isMissing: hour[metric] === null }));
  if (sensitiveDirections?.length) {
    inputs.push({ reason: 'wind_direction', isMissing: hour.dirDeg === null });
  }
  if (rainfastHours) {
    const isMissing = verdict.breaches.some(
      ({ value, hoursAhead }) => value === null && hoursAhead,
    );
    inputs.push({ reason: 'rain_after', isMissing });
  }
  return inputs;
}

/** The reasons that were checked with all of their inputs present, and were not breached. */
export function listPassedReasons(evaluatedHour: EvaluatedHour, rules: Rules): Reason[] {
  const { color, breaches } = evaluatedHour.verdict;
  if (color === 'grey') return [];
  const inputs = listCheckInputs(evaluatedHour, rules);
  const failures = [...breaches, ...inputs.filter(({ isMissing }) => isMissing)];
  const reasons = new Set(inputs.map(({ reason }) => reason));
  for (const { reason } of failures) reasons.delete(reason);
  return [...reasons];
}

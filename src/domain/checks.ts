import { getAngleBetweenDeg, getBearingDeg, getDownwindDeg, type CompassPoint } from './compass';
import type { ForecastHour } from './forecast';
import { roundToDecimals } from './rounding';
import { getApplicableConditions, type Rules } from './rules';
import { isThresholdBreached, listThresholds, type Threshold } from './thresholds';
import type { Breach, Metric, Reason } from './verdict';

/** Appends to `breaches` what `hour`, at `hourIndex` in its forecast, breaches. */
export type Check = (breaches: Breach[], hour: ForecastHour, hourIndex: number) => void;

/** Wind blowing within this angle of a sensitive direction reaches it. */
export const SENSITIVE_HALF_ANGLE_DEG = 45;
/** From this sun elevation the ground is heating, so a missing `t80` hides no inversion. */
const CONVECTIVE_SUN_ELEVATION_DEG = 20;

/** The inputs of each metric that is not simply its own input. Kp and rainProb are optional. */
const REQUIRED_INPUTS: Partial<Record<Metric, Metric[]>> = {
  deltaT: ['t2', 'rh'],
  heatIndex: ['t2', 'rh'],
  kp: [],
  rainProb: [],
};

function createMissingBreach(metric: Metric): Breach {
  return { reason: 'data_missing', color: 'amber', metric, value: null, limit: null };
}

/** Adjacent thresholds of one metric. No value strictly between the two bounds breaches them. */
interface ThresholdGroup {
  metric: Metric;
  thresholds: Threshold[];
  lowerBound: number;
  upperBound: number;
}

function groupThresholds(thresholds: readonly Threshold[]): ThresholdGroup[] {
  const groups: ThresholdGroup[] = [];
  for (const threshold of thresholds) {
    const { metric, comparison, limit } = threshold;
    let group = groups.at(-1);
    if (group?.metric !== metric) {
      group = { metric, thresholds: [], lowerBound: -Infinity, upperBound: Infinity };
      groups.push(group);
    }
    group.thresholds.push(threshold);
    if (comparison.startsWith('<')) group.lowerBound = Math.max(group.lowerBound, limit);
    else group.upperBound = Math.min(group.upperBound, limit);
  }
  return groups;
}

function appendBreaches(breaches: Breach[], { thresholds }: ThresholdGroup, value: number): void {
  let previousReason: Reason | undefined;
  for (const threshold of thresholds) {
    // A breached red threshold supersedes the amber one that follows it.
    if (threshold.reason === previousReason || !isThresholdBreached(threshold, value)) continue;
    const { reason, color, metric, limit } = threshold;
    breaches.push({ reason, color, metric, value, limit });
    previousReason = reason;
  }
}

function createThresholdCheck(thresholds: readonly Threshold[]): Check {
  const groups = groupThresholds(thresholds);
  return (breaches, hour) => {
    for (const group of groups) {
      const value = hour[group.metric];
      if (value === null || (value < group.upperBound && value > group.lowerBound)) continue;
      appendBreaches(breaches, group, value);
    }
  };
}

function createMissingDataCheck(thresholds: readonly Threshold[]): Check {
  const inputs = [
    ...new Set(thresholds.flatMap(({ metric }) => REQUIRED_INPUTS[metric] ?? metric)),
  ];
  return (breaches, hour) => {
    for (const input of inputs) {
      if (hour[input] !== null) continue;
      const isSunHigh = hour.sunElevationDeg >= CONVECTIVE_SUN_ELEVATION_DEG;
      if (input === 'inversionStrength' && isSunHigh) continue;
      breaches.push(createMissingBreach(input));
    }
  };
}

function createDirectionCheck(directions: readonly CompassPoint[], windMinKmh: number): Check {
  const reason = 'wind_direction';
  const bearingsDeg = directions.map(getBearingDeg);
  const minimumKmh = roundToDecimals(windMinKmh, 1);

  function findDownwindBreach(dirsDeg: readonly number[], color: Breach['color']): Breach | null {
    for (const value of dirsDeg) {
      const downwindDeg = getDownwindDeg(value);
      const limit = bearingsDeg.find(
        (bearingDeg) => getAngleBetweenDeg(downwindDeg, bearingDeg) <= SENSITIVE_HALF_ANGLE_DEG,
      );
      if (limit !== undefined) return { reason, color, metric: 'dirDeg', value, limit };
    }
    return null;
  }

  /** Calm air has no dependable direction, so it can reach any sensitive side. */
  function findCalmBreach({ wind10 }: ForecastHour): Breach | null {
    if (wind10 === null || wind10 >= minimumKmh) return null;
    return { reason, color: 'red', metric: 'wind10', value: wind10, limit: minimumKmh };
  }

  return (breaches, hour) => {
    const breach =
      findCalmBreach(hour) ??
      findDownwindBreach(hour.dirDeg === null ? [] : [hour.dirDeg], 'red') ??
      findDownwindBreach(hour.modelDirsDeg, 'amber');
    if (breach) breaches.push(breach);
    if (hour.dirDeg === null) breaches.push(createMissingBreach('dirDeg'));
  };
}

function createRainAfterCheck(
  rainfastHours: number,
  thresholds: readonly Threshold[],
  hours: readonly ForecastHour[],
): Check {
  const checkRain = createThresholdCheck(thresholds.filter(({ reason }) => reason === 'rain'));
  return (breaches, _hour, hourIndex) => {
    let worstBreach: Breach | undefined;
    let missingBreach: Breach | undefined;
    for (let hoursAhead = 1; hoursAhead <= rainfastHours; hoursAhead += 1) {
      const laterHour = hours[hourIndex + hoursAhead];
      const rainBreaches: Breach[] = [];
      if (laterHour) checkRain(rainBreaches, laterHour, hourIndex + hoursAhead);
      for (const breach of rainBreaches) {
        if (!worstBreach || (breach.color === 'red' && worstBreach.color === 'amber')) {
          worstBreach = { ...breach, reason: 'rain_after', hoursAhead };
        }
      }
      if (!laterHour || laterHour.rainMm === null) {
        missingBreach ??= { ...createMissingBreach('rainMm'), hoursAhead };
      }
    }
    if (worstBreach) breaches.push(worstBreach);
    if (missingBreach) breaches.push(missingBreach);
  };
}

/** The checks that apply under `rules` to the forecast `hours`. */
export function createChecks(rules: Rules, hours: readonly ForecastHour[]): Check[] {
  const { sensitiveDirections, rainfastHours } = getApplicableConditions(rules);
  const thresholds = listThresholds(rules);

  const checks = [createThresholdCheck(thresholds)];
  if (sensitiveDirections?.length) {
    checks.push(createDirectionCheck(sensitiveDirections, rules.limits.windMinKmh));
  }
  if (rainfastHours) {
    checks.push(createRainAfterCheck(rainfastHours, thresholds, hours));
  }
  checks.push(createMissingDataCheck(thresholds));
  return checks;
}

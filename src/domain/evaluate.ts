import { createChecks } from './checks';
import type { ForecastHour } from './forecast';
import { METHODS } from './methods';
import type { Rules } from './rules';
import type { Breach, HourVerdict } from './verdict';

const SEVERITY = { amber: 1, red: 2 };

function compareBySeverity(first: Breach, second: Breach): number {
  return SEVERITY[second.color] - SEVERITY[first.color];
}

/** Returns a function that judges `hour` as if it stood at `hourIndex` in `hours`. */
export function createHourEvaluator(
  hours: readonly ForecastHour[],
  rules: Rules,
): (hour: ForecastHour, hourIndex: number) => HourVerdict {
  const { windMetric } = METHODS[rules.methodId];
  const checks = createChecks(rules, hours);

  return (hour, hourIndex) => {
    const breaches: Breach[] = [];
    if (hour[windMetric] === null) return { time: hour.time, color: 'grey', breaches };
    for (const check of checks) check(breaches, hour, hourIndex);
    if (breaches.length > 1) breaches.sort(compareBySeverity);
    return { time: hour.time, color: breaches[0]?.color ?? 'green', breaches };
  };
}

export function evaluateHours(hours: readonly ForecastHour[], rules: Rules): HourVerdict[] {
  return hours.map(createHourEvaluator(hours, rules));
}

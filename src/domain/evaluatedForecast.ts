import { evaluateHours } from './evaluate';
import type { CachedForecast, ForecastHour } from './forecast';
import { getDayRange, getLocalDay } from './localTime';
import type { Rules } from './rules';
import { isThresholdBreached, listThresholds } from './thresholds';
import { getRemainingRange, HOUR_MS, type TimeRange } from './time';
import type { HourVerdict, VerdictColor } from './verdict';
import { findBestWindow, findWindows, type SuitableWindow } from './windows';

/** A cached forecast judged under `rules`. `verdicts[i]` belongs to `hours[i]`. */
export interface EvaluatedForecast extends CachedForecast {
  rules: Rules;
  hours: readonly ForecastHour[];
  verdicts: readonly HourVerdict[];
  windows: readonly SuitableWindow[];
}

export interface EvaluatedHour {
  hour: ForecastHour;
  verdict: HourVerdict;
}

const RAIN_WARNING_MS = 6 * HOUR_MS;

/** `hours` is the blend of `forecast`, passed in so that several rule sets can share it. */
export function evaluateForecast(
  forecast: CachedForecast,
  hours: readonly ForecastHour[],
  rules: Rules,
): EvaluatedForecast {
  const verdicts = evaluateHours(hours, rules);
  const windows = findWindows(hours, verdicts, rules.conditions.workingHours);
  return { ...forecast, rules, hours, verdicts, windows };
}

/** The index of the hour that contains `time`; out of bounds when the forecast does not cover it. */
export function getHourIndex(forecast: { startTime: number }, time: number): number {
  return Math.floor((time - forecast.startTime) / HOUR_MS);
}

/** The start of the hour that contains `time`. In half-hour zones it is not a whole UTC hour. */
export function getHourStart(forecast: { startTime: number }, time: number): number {
  return forecast.startTime + getHourIndex(forecast, time) * HOUR_MS;
}

export function findHourAt(forecast: EvaluatedForecast, time: number): EvaluatedHour | null {
  const hourIndex = getHourIndex(forecast, time);
  const hour = forecast.hours[hourIndex];
  const verdict = forecast.verdicts[hourIndex];
  return hour && verdict ? { hour, verdict } : null;
}

/** Grey when there is no forecast or it does not cover `time`. */
export function getColorAt(forecast: EvaluatedForecast | null, time: number): VerdictColor {
  return forecast?.verdicts[getHourIndex(forecast, time)]?.color ?? 'grey';
}

/** One color for each hour's step from `range.start` to `range.end`. */
export function listColors(forecast: EvaluatedForecast | null, range: TimeRange): VerdictColor[] {
  const hourCount = Math.ceil((range.end - range.start) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, hourOffset) =>
    getColorAt(forecast, range.start + hourOffset * HOUR_MS),
  );
}

/** The forecast's hours that overlap `range`. */
export function listHoursInRange(forecast: EvaluatedForecast, range: TimeRange): EvaluatedHour[] {
  const evaluatedHours: EvaluatedHour[] = [];
  for (let time = getHourStart(forecast, range.start); time < range.end; time += HOUR_MS) {
    const evaluatedHour = findHourAt(forecast, time);
    if (evaluatedHour) evaluatedHours.push(evaluatedHour);
  }
  return evaluatedHours;
}

/** From `now` to the end of the last of `forecastDays` local days. */
export function getHorizon(forecast: CachedForecast, now: number, forecastDays: number): TimeRange {
  const lastDay = getLocalDay(now, forecast.zone) + forecastDays - 1;
  return { start: now, end: getDayRange(lastDay, forecast.zone).end };
}

export function findBestWindowOfDay(
  forecast: EvaluatedForecast,
  localDay: number,
  now: number,
): SuitableWindow | null {
  return findBestWindow(
    forecast.windows,
    getRemainingRange(getDayRange(localDay, forecast.zone), now),
  );
}

/** The start of the first hour in `range` with amber or red rain. */
export function findRainStart(forecast: EvaluatedForecast, range: TimeRange): number | null {
  // A grey hour has no breaches even when it rains, so this reads the values, not the verdicts.
  const thresholds = listThresholds(forecast.rules).filter(({ reason }) => reason === 'rain');
  const rainyHour = listHoursInRange(forecast, range).find(({ hour }) =>
    thresholds.some((threshold) => {
      const value = hour[threshold.metric];
      return value !== null && isThresholdBreached(threshold, value);
    }),
  );
  return rainyHour?.hour.time ?? null;
}

/** When rain starts, if it does at most 6 h after `window` ends. */
export function findRainAfterWindow(forecast: EvaluatedForecast, window: TimeRange): number | null {
  const lastStart = window.end + RAIN_WARNING_MS;
  return findRainStart(forecast, { start: window.end, end: lastStart + HOUR_MS });
}

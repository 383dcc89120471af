import { getHourIndex } from './evaluatedForecast';
import type { CachedForecast, PointForecast } from './forecast';
import { HOUR_MS, MINUTE_MS } from './time';

const REFRESH_AGE_MS = HOUR_MS;
const STALE_AGE_MS = 3 * HOUR_MS;
/** The screens' `now` advances once a minute, so a new `fetchedAt` can be slightly ahead of it. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** A `fetchedAt` in the future means that the clock was set back, so the true age is unknown. */
function isOlderThan(maxAgeMs: number, fetchedAt: number, now: number): boolean {
  return now - fetchedAt > maxAgeMs || fetchedAt - now > CLOCK_TOLERANCE_MS;
}

export function isRefreshDue(
  forecast: CachedForecast | null,
  requestDays: number,
  now: number,
): boolean {
  return (
    forecast === null ||
    forecast.requestDays < requestDays ||
    isOlderThan(REFRESH_AGE_MS, forecast.fetchedAt, now)
  );
}

export function isStale({ fetchedAt }: { fetchedAt: number }, now: number): boolean {
  return isOlderThan(STALE_AGE_MS, fetchedAt, now);
}

/** Whether any model has a 10 m wind for the hour that contains `now` or for a later one. */
export function hasUsableHour(forecast: PointForecast, now: number): boolean {
  const currentHourIndex = getHourIndex(forecast, now);
  return forecast.models.some((model) =>
    model.wind10.some((wind10, hourIndex) => wind10 !== null && hourIndex >= currentHourIndex),
  );
}

import { findBestWindowOfDay, type EvaluatedForecast } from './evaluatedForecast';
import { getLocalDay } from './localTime';
import type { TimeRange } from './time';
import { isWindowOpen, listWindowsInRange, type SuitableWindow } from './windows';

type WindowRole = 'open' | 'next' | 'todayBest' | 'tomorrowBest';

export interface FeaturedWindow {
  window: SuitableWindow;
  roles: WindowRole[];
}

/** The windows that the Now screen shows, in time order. `horizon` starts at the current time. */
export function listFeaturedWindows(
  forecast: EvaluatedForecast,
  horizon: TimeRange,
): FeaturedWindow[] {
  const now = horizon.start;
  const today = getLocalDay(now, forecast.zone);
  const windows = listWindowsInRange(forecast.windows, horizon);
  const roleHolders: [WindowRole, SuitableWindow | null | undefined][] = [
    ['open', windows.find((window) => isWindowOpen(window, now))],
    ['next', windows.find((window) => window.start > now)],
    ['todayBest', findBestWindowOfDay(forecast, today, now)],
    ['tomorrowBest', findBestWindowOfDay(forecast, today + 1, now)],
  ];
  return windows
    .map((window) => ({
      window,
      roles: roleHolders.filter(([, holder]) => holder === window).map(([role]) => role),
    }))
    .filter(({ roles }) => roles.length > 0);
}

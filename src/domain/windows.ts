import type { WorkingHours } from './field';
import type { ForecastHour } from './forecast';
import { isNight } from './meteorology';
import { getOverlapMs, HOUR_MS, MINUTES_PER_DAY, parseClockTime, type TimeRange } from './time';
import type { HourVerdict } from './verdict';

/** A run of green hours; `end` is exclusive. */
export interface SuitableWindow extends TimeRange {
  hourCount: number;
}

/** All of `hour` must lie between `from` and `to`; daylight is judged at its middle. */
export function isWorkingHour(hour: ForecastHour, workingHours: WorkingHours | undefined): boolean {
  if (workingHours === undefined) return true;
  if (workingHours === 'daylight') return !isNight(hour.sunElevationDeg);

  const fromMinute = parseClockTime(workingHours.from);
  const getMinutesAfterFrom = (minute: number) =>
    (minute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const shiftMinutes = getMinutesAfterFrom(parseClockTime(workingHours.to));
  return getMinutesAfterFrom(hour.localMinute) + 60 <= shiftMinutes;
}

/** The runs of green hours, clipped to `workingHours`. `verdicts[i]` belongs to `hours[i]`. */
export function findWindows(
  hours: readonly ForecastHour[],
  verdicts: readonly HourVerdict[],
  workingHours?: WorkingHours,
): SuitableWindow[] {
  const windows: SuitableWindow[] = [];
  let lastWindow: SuitableWindow | undefined;
  hours.forEach((hour, hourIndex) => {
    if (verdicts[hourIndex]?.color !== 'green' || !isWorkingHour(hour, workingHours)) return;
    if (lastWindow?.end === hour.time) {
      lastWindow.end += HOUR_MS;
      lastWindow.hourCount += 1;
    } else {
      lastWindow = { start: hour.time, end: hour.time + HOUR_MS, hourCount: 1 };
      windows.push(lastWindow);
    }
  });
  return windows;
}

export function isWindowOpen(window: TimeRange, now: number): boolean {
  return window.start <= now && now < window.end;
}

/** The windows that overlap `range`, each whole. */
export function listWindowsInRange(
  windows: readonly SuitableWindow[],
  range: TimeRange,
): SuitableWindow[] {
  return windows.filter((window) => getOverlapMs(window, range) > 0);
}

/** The hours of `window` that overlap `range`; an hour in progress counts. */
export function countHoursInRange(window: TimeRange, range: TimeRange): number {
  return Math.ceil(getOverlapMs(window, range) / HOUR_MS);
}

/** The whole window that has the most hours in `range`; a tie goes to the earlier window. */
export function findBestWindow(
  windows: readonly SuitableWindow[],
  range: TimeRange,
): SuitableWindow | null {
  let bestWindow: SuitableWindow | null = null;
  let bestHourCount = 0;
  for (const window of windows) {
    const hourCount = countHoursInRange(window, range);
    if (hourCount > bestHourCount) {
      bestWindow = window;
      bestHourCount = hourCount;
    }
  }
  return bestWindow;
}

import { HOUR_MS, type TimeRange } from './time';
import { findBestWindow, listWindowsInRange, type SuitableWindow } from './windows';

export interface DayPlan {
  window: SuitableWindow;
  /** Null when the field has no job length. */
  fitsJob: boolean | null;
}

/**
 * The first window in `range` that is long enough for `jobHours`, or else the longest. A job that
 * starts in `range` may run past its end.
 */
export function planDay(
  windows: readonly SuitableWindow[],
  range: TimeRange,
  jobHours: number | undefined,
): DayPlan | null {
  const countUsableHours = ({ start, end }: TimeRange) =>
    Math.floor((end - Math.max(start, range.start)) / HOUR_MS);
  const candidates = listWindowsInRange(windows, range);
  const fittingWindow = candidates.find(
    (window) => countUsableHours(window) >= (jobHours ?? Infinity),
  );
  const window = fittingWindow ?? findBestWindow(candidates, { start: range.start, end: Infinity });
  if (!window) return null;
  return {
    window,
    fitsJob: jobHours === undefined ? null : fittingWindow !== undefined,
  };
}

/** Orders by the window that closes first; no plan goes last. */
export function compareDayPlans(first: DayPlan | null, second: DayPlan | null): number {
  return (
    (first?.window.end ?? Number.MAX_SAFE_INTEGER) - (second?.window.end ?? Number.MAX_SAFE_INTEGER)
  );
}

// Every `time` in the app is milliseconds since the Unix epoch.
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** The interval [start, end). */
export interface TimeRange {
  start: number;
  end: number;
}

/** Converts a 24-hour "HH:mm" string to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** The duration that both ranges share; 0 when they are disjoint. */
export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** The part of `range` that is not before `now`. */
export function getRemainingRange({ start, end }: TimeRange, now: number): TimeRange {
  return { start: Math.max(start, now), end };
}

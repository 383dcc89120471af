import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, MINUTE_MS, type TimeRange } from './time';

dayjs.extend(utc);
dayjs.extend(timezone);

export interface TimeZone {
  /** IANA name, such as "America/Sao_Paulo". */
  name: string;
  /** Used when the device's zone database lacks `name`. */
  fallbackOffsetMinutes: number;
}

export interface LocalTime {
  /** The local calendar date, as days since 1970-01-01. */
  localDay: number;
  /** The wall-clock time, as minutes after local midnight. */
  localMinute: number;
}

/** Per zone name and UTC day: that day's constant offset, or null when it has none. */
const dayOffsetCache = new Map<string, Map<number, number | null>>();

function queryOffsetMinutes(zoneName: string, time: number): number | null {
  try {
    const offsetMinutes = dayjs(time).tz(zoneName).utcOffset();
    return Number.isNaN(offsetMinutes) ? null : offsetMinutes;
  } catch {
    // Intl throws a RangeError for an unknown zone name.
    return null;
  }
}

function getConstantDayOffset(zoneName: string, utcDay: number): number | null {
  let offsets = dayOffsetCache.get(zoneName);
  if (!offsets) {
    offsets = new Map();
    dayOffsetCache.set(zoneName, offsets);
  }
  let offsetMinutes = offsets.get(utcDay);
  if (offsetMinutes === undefined) {
    const startOffset = queryOffsetMinutes(zoneName, utcDay * DAY_MS);
    const endOffset = queryOffsetMinutes(zoneName, (utcDay + 1) * DAY_MS);
    offsetMinutes = startOffset === endOffset ? startOffset : null;
    offsets.set(utcDay, offsetMinutes);
  }
  return offsetMinutes;
}

/** Intl calls are slow on Hermes, so only a day with a DST transition is queried per instant. */
export function getUtcOffsetMinutes(time: number, zone: TimeZone): number {
  return (
    getConstantDayOffset(zone.name, Math.floor(time / DAY_MS)) ??
    queryOffsetMinutes(zone.name, time) ??
    zone.fallbackOffsetMinutes
  );
}

export function getLocalTime(time: number, zone: TimeZone): LocalTime {
  const wallTime = time + getUtcOffsetMinutes(time, zone) * MINUTE_MS;
  const localDay = Math.floor(wallTime / DAY_MS);
  return { localDay, localMinute: Math.floor((wallTime - localDay * DAY_MS) / MINUTE_MS) };
}

export function getLocalDay(time: number, zone: TimeZone): number {
  return getLocalTime(time, zone).localDay;
}

/**
 * The inverse of getLocalTime. A wall-clock time that DST repeats resolves to its first occurrence,
 * and one that DST skips moves forward by the length of the gap.
 */
export function resolveLocalTime({ localDay, localMinute }: LocalTime, zone: TimeZone): number {
  const wallTime = localDay * DAY_MS + localMinute * MINUTE_MS;
  const offsetBefore = getUtcOffsetMinutes(wallTime - DAY_MS, zone);
  const offsetAfter = getUtcOffsetMinutes(wallTime + DAY_MS, zone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMinutes(wallTime - offset * MINUTE_MS, zone) === offset,
  );
  return wallTime - (validOffset ?? offsetBefore) * MINUTE_MS;
}

/** The instants of a local calendar day: 23, 24 or 25 hours. */
export function getDayRange(localDay: number, zone: TimeZone): TimeRange {
  return {
    start: resolveLocalTime({ localDay, localMinute: 0 }, zone),
    end: resolveLocalTime({ localDay: localDay + 1, localMinute: 0 }, zone),
  };
}

/** The N of a window's "+N" label: local calendar days from `range.start` to `range.end`. */
export function countDayCrossings(range: TimeRange, zone: TimeZone): number {
  return getLocalDay(range.end, zone) - getLocalDay(range.start, zone);
}

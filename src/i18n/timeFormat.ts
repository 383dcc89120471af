import {
  countDayCrossings,
  getLocalTime,
  getUtcOffsetMinutes,
  type TimeZone,
} from '../domain/localTime';
import type { Language } from '../domain/settings';
import { DAY_MS, type TimeRange } from '../domain/time';

export type ClockFormat = '12h' | '24h';

const NOON_MINUTE = 12 * 60;

export function getClockFormat(lang: Language): ClockFormat {
  return lang === 'en' ? '12h' : '24h';
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "7:00 AM" or "07:00". */
export function formatClockTime(localMinute: number, clock: ClockFormat): string {
  const hour = Math.floor(localMinute / 60);
  const minuteText = padTwoDigits(localMinute % 60);
  if (clock === '24h') return `${padTwoDigits(hour)}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${localMinute < NOON_MINUTE ? 'AM' : 'PM'}`;
}

/** "7 AM" or "07:00". */
export function formatShortClockTime(localMinute: number, clock: ClockFormat): string {
  const text = formatClockTime(localMinute, clock);
  return clock === '12h' ? text.replace(':00', '') : text;
}

function formatDaySuffix(range: TimeRange, zone: TimeZone): string {
  const dayCount = countDayCrossings(range, zone);
  return dayCount > 0 ? ` +${dayCount}` : '';
}

/** "22:00 → 03:00 +1" or "10:00 PM → 3:00 AM +1". */
export function formatWindowRange(range: TimeRange, zone: TimeZone, clock: ClockFormat): string {
  const startText = formatClockTime(getLocalTime(range.start, zone).localMinute, clock);
  const endText = formatClockTime(getLocalTime(range.end, zone).localMinute, clock);
  return `${startText} → ${endText}${formatDaySuffix(range, zone)}`;
}

/** "7–11 AM", "10 PM–3 AM +1" or "22–03 h +1". */
export function formatShortWindowRange(
  range: TimeRange,
  zone: TimeZone,
  clock: ClockFormat,
): string {
  const formatHour = (time: number) =>
    formatClockTime(getLocalTime(time, zone).localMinute, clock).replace(':00', '');
  const startText = formatHour(range.start);
  const endText = formatHour(range.end);
  const daySuffix = formatDaySuffix(range, zone);
  if (clock === '24h') return `${startText}–${endText} h${daySuffix}`;

  const hasSameMeridiem = daySuffix === '' && startText.slice(-2) === endText.slice(-2);
  return `${hasSameMeridiem ? startText.slice(0, -3) : startText}–${endText}${daySuffix}`;
}

/** "2027-01-09". */
export function formatIsoDate(localDay: number): string {
  return new Date(localDay * DAY_MS).toISOString().slice(0, 10);
}

/** "UTC−3" or "UTC+5:30". */
export function formatUtcOffset(time: number, zone: TimeZone): string {
  const offsetMinutes = getUtcOffsetMinutes(time, zone);
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}

import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/pt-br';

import {
  formatClockTime,
  formatShortClockTime,
  formatShortWindowRange,
  formatUtcOffset,
  formatWindowRange,
  getClockFormat,
} from './timeFormat';
import type { Translate } from './translate';
import { getLocalDay, getLocalTime, type TimeZone } from '../domain/localTime';
import type { Language } from '../domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../domain/time';

const DAYJS_LOCALES: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-br', fr: 'fr' };

/** Day names are cased for use inside a sentence. */
export function createDateFormatters(lang: Language, t: Translate) {
  const clock = getClockFormat(lang);

  function formatDate(localDay: number, pattern: string): string {
    return dayjs
      .utc(localDay * DAY_MS)
      .locale(DAYJS_LOCALES[lang])
      .format(pattern);
  }

  function formatTime(time: number, zone: TimeZone): string {
    return formatClockTime(getLocalTime(time, zone).localMinute, clock);
  }

  function formatDateTime(time: number, zone: TimeZone): string {
    return `${formatDate(getLocalDay(time, zone), t('time.shortDatePattern'))} ${formatTime(time, zone)}`;
  }

  /** For a label under `localDay`: the weekday of a window that starts on another day. */
  function formatStartPrefix(range: TimeRange, zone: TimeZone, localDay: number): string {
    const startDay = getLocalDay(range.start, zone);
    return startDay === localDay ? '' : `${formatDate(startDay, 'ddd')} `;
  }

  return {
    formatTime,
    formatDateTime,
    formatMinute: (localMinute: number) => formatClockTime(localMinute, clock),
    formatHour: (localMinute: number) => formatShortClockTime(localMinute, clock),
    formatWindow: (range: TimeRange, zone: TimeZone) => formatWindowRange(range, zone, clock),
    formatShortWindow: (range: TimeRange, zone: TimeZone) =>
      formatShortWindowRange(range, zone, clock),
    formatWindowOfDay: (range: TimeRange, zone: TimeZone, localDay: number) =>
      formatStartPrefix(range, zone, localDay) + formatShortWindowRange(range, zone, clock),
    formatLongWindowOfDay: (range: TimeRange, zone: TimeZone, localDay: number) =>
      formatStartPrefix(range, zone, localDay) + formatWindowRange(range, zone, clock),
    formatWeekday: (localDay: number) => formatDate(localDay, 'ddd'),
    formatLongDate: (localDay: number) => formatDate(localDay, t('time.longDatePattern')),

    /** "today", "tomorrow", "yesterday" or "Mon 11". */
    formatDayName(localDay: number, today: number): string {
      if (localDay === today) return t('time.today');
      if (localDay === today + 1) return t('time.tomorrow');
      return localDay === today - 1 ? t('time.yesterday') : formatDate(localDay, 'ddd D');
    },

    /** The time alone on the day of `now`, with the weekday within a week, else with the date. */
    formatDayTime(time: number, zone: TimeZone, now: number): string {
      const localDay = getLocalDay(time, zone);
      const dayDistance = Math.abs(localDay - getLocalDay(now, zone));
      if (dayDistance === 0) return formatTime(time, zone);
      if (dayDistance >= 7) return formatDateTime(time, zone);
      return `${formatDate(localDay, 'ddd')} ${formatTime(time, zone)}`;
    },

    formatDuration(durationMs: number): string {
      const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
      if (minuteCount < 60) return t('time.minutes', { count: minuteCount });
      if (durationMs < 2 * DAY_MS)
        return t('time.hours', { count: Math.round(durationMs / HOUR_MS) });
      return t('time.days', { count: Math.floor(durationMs / DAY_MS) });
    },

    /** "Buenos Aires, UTC−3". An "Etc/GMT+3" name has a reversed sign, so it is left out. */
    formatZone(time: number, zone: TimeZone): string {
      const offset = formatUtcOffset(time, zone);
      if (!zone.name.includes('/') || zone.name.startsWith('Etc/')) return offset;
      return `${zone.name.replace(/^.*\//, '').replaceAll('_', ' ')}, ${offset}`;
    },
  };
}

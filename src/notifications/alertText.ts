import type { AlertEvent, AlertItem, AlertType } from '../domain/alerts';
import { getLocalDay, getUtcOffsetMinutes, type TimeZone } from '../domain/localTime';
import type { TimeRange } from '../domain/time';
import { countHoursInRange } from '../domain/windows';
import type { I18n } from '../i18n/createI18n';
import { formatUtcOffset } from '../i18n/timeFormat';

/** A lock screen shows about this many lines; the history shows everything. */
const MAX_BODY_ITEM_COUNT = 5;
const MAX_BODY_RANGE_COUNT = 3;

interface DisplayContext {
  shownAt: number;
  deviceZone: TimeZone;
  i18n: I18n;
}

/** "Sat 7–11 AM": a weekday stays right however late the notification is read. */
function formatRanges(ranges: readonly TimeRange[], { zone }: AlertItem, i18n: I18n): string {
  return ranges
    .map((range) => {
      const weekday = i18n.formatWeekday(getLocalDay(range.start, zone));
      return `${weekday} ${i18n.formatShortWindow(range, zone)}`;
    })
    .join(', ');
}

/** What an item says besides its windows. */
export function listItemNotes(item: AlertItem, type: AlertType, i18n: I18n): string[] {
  const { t } = i18n;
  const reasons = i18n.formatReasons(item.reasons);
  if (type === 'window_cancelled') {
    return [
      t('alerts.cancelledHours', {
        hours: formatRanges(item.cancelledRanges, item, i18n),
        reasons,
      }),
      t(item.windows.length > 0 ? 'alerts.remainingHours' : 'alerts.noRemainingHours'),
    ];
  }
  if (item.isIncomplete) return [t('alerts.incomplete')];
  if (item.windows.length > 0) return [];
  return [reasons ? t('alerts.noWindowBecause', { reasons }) : t('alerts.noWindow')];
}

/** An agreement that all listed windows share is stated once, after the last. */
function formatWindows(item: AlertItem, i18n: I18n): string {
  const windows = item.windows.slice(0, MAX_BODY_RANGE_COUNT);
  const suffixes = windows.map(({ agreement }) =>
    agreement ? ` (${i18n.formatAgreement(agreement)})` : '',
  );
  if (new Set(suffixes).size === 1) suffixes.fill('', 0, -1);
  const texts = windows.map(
    (window, index) => formatRanges([window], item, i18n) + suffixes[index],
  );
  const omittedCount = item.windows.length - windows.length;
  if (omittedCount > 0) texts.push(i18n.t('alerts.moreWindows', { count: omittedCount }));
  return texts.join(', ');
}

/** "North", or "North (UTC−5)" when the field's clock differs from the device's. */
function formatFieldLabel({ fieldName, zone }: AlertItem, context: DisplayContext): string {
  const { shownAt, deviceZone } = context;
  return getUtcOffsetMinutes(shownAt, zone) === getUtcOffsetMinutes(shownAt, deviceZone)
    ? fieldName
    : `${fieldName} (${formatUtcOffset(shownAt, zone)})`;
}

function formatItemLine(item: AlertItem, type: AlertType, context: DisplayContext): string {
  const { i18n } = context;
  const text = [...listItemNotes(item, type, i18n), formatWindows(item, i18n)].join(' ').trim();
  return i18n.t('common.labelled', { label: formatFieldLabel(item, context), text });
}

export function formatAlertTitle({ type, items, createdAt }: AlertEvent, { t }: I18n): string {
  if (type === 'morning') return t('alerts.morningNotice');
  if (type === 'window_cancelled') return t('alerts.cancelledTitle', { count: items.length });

  const windows = items.flatMap((item) => item.windows);
  const [window] = windows;
  const hours = window ? countHoursInRange(window, { start: createdAt, end: Infinity }) : 0;
  return t('alerts.windowTitle', { count: windows.length, hours });
}

/** "Forecast from 9:40 PM": the oldest forecast that a morning notice is based on. */
export function formatFetchNote({ items }: AlertEvent, shownAt: number, i18n: I18n): string | null {
  const fetchedAt = Math.min(...items.map((item) => item.fetchedAt ?? Infinity));
  const oldestItem = items.find((item) => item.fetchedAt === fetchedAt);
  if (!oldestItem) return null;
  const time = i18n.formatDayTime(fetchedAt, oldestItem.zone, shownAt);
  return i18n.t('alerts.forecastFrom', { time });
}

export function formatAlertBody(event: AlertEvent, context: DisplayContext): string {
  const { shownAt, i18n } = context;
  const { type, items } = event;
  const lines = items
    .slice(0, MAX_BODY_ITEM_COUNT)
    .map((item) => formatItemLine(item, type, context));
  const otherItems = items.slice(MAX_BODY_ITEM_COUNT);

  if (otherItems.length > 0 && type === 'window_cancelled') {
    const names = otherItems.map((item) => item.fieldName).join(', ');
    const reasons = i18n.formatReasons([...new Set(otherItems.flatMap((item) => item.reasons))]);
    lines.push(i18n.t('alerts.alsoCancelled', { names, reasons }));
  } else if (otherItems.length > 0) {
    lines.push(i18n.t('alerts.moreFields', { count: otherItems.length }));
  }
  const fetchNote = type === 'morning' ? formatFetchNote(event, shownAt, i18n) : null;
  return [...lines, ...(fetchNote ? [fetchNote] : [])].join('\n');
}

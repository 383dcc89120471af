import type { AlertEvent, AlertItem } from './alerts';
import { listColors, listHoursInRange, type EvaluatedForecast } from './evaluatedForecast';
import type { Field } from './field';
import { ALERT_HORIZON_MS, createAlertItem, createAlertWindow } from './fieldAlertPlan';
import { getLocalDay, resolveLocalTime, type TimeZone } from './localTime';
import type { TierLimits } from './tiers';
import { parseClockTime } from './time';
import { findMostFrequentReason } from './verdict';
import { listWindowsInRange } from './windows';

/** A notification's text is fixed when it is scheduled, so several mornings are kept ready. */
const SCHEDULED_MORNING_COUNT = 3;

export interface FieldForecast {
  field: Field;
  forecast: EvaluatedForecast | null;
}

export function listMorningFields(fields: readonly Field[], tierLimits: TierLimits): Field[] {
  return fields.filter((field) => field.inMorning).slice(0, tierLimits.maxMorningFields);
}

function createMorningItem(
  { field, forecast }: FieldForecast,
  dueAt: number,
  deviceZone: TimeZone,
): AlertItem {
  const item = createAlertItem(field, forecast ?? { zone: deviceZone, fetchedAt: null });
  if (!forecast) return { ...item, isIncomplete: true };

  const range = { start: dueAt, end: dueAt + ALERT_HORIZON_MS };
  const windows = listWindowsInRange(forecast.windows, range).map(createAlertWindow);
  const verdicts = listHoursInRange(forecast, range).map(({ verdict }) => verdict);
  const mainReason = windows.length === 0 ? findMostFrequentReason(verdicts) : null;
  return {
    ...item,
    windows,
    reasons: mainReason ? [mainReason] : [],
    isIncomplete: listColors(forecast, range).includes('grey'),
  };
}

/** The next notices due at `morningTime` ("HH:mm") on the device's clock. */
export function planMorningNotices(
  fieldForecasts: readonly FieldForecast[],
  morningTime: string,
  deviceZone: TimeZone,
  now: number,
): AlertEvent[] {
  if (fieldForecasts.length === 0) return [];

  const localMinute = parseClockTime(morningTime);
  const getDueAt = (localDay: number) => resolveLocalTime({ localDay, localMinute }, deviceZone);
  const today = getLocalDay(now, deviceZone);
  const firstDay = getDueAt(today) > now ? today : today + 1;

  return Array.from({ length: SCHEDULED_MORNING_COUNT }, (_, dayOffset): AlertEvent => {
    const localDay = firstDay + dayOffset;
    const dueAt = getDueAt(localDay);
    return {
      // Wall-clock parts only, so that a change of clock or zone cannot repeat a morning.
      id: `morning-${localDay}-${localMinute}`,
      type: 'morning',
      createdAt: dueAt,
      items: fieldForecasts.map((entry) => createMorningItem(entry, dueAt, deviceZone)),
      isRead: false,
    };
  });
}

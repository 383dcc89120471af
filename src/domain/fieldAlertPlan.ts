import type { AlertItem, AlertWindow, AnnouncedHours } from './alerts';
import { getPointKey } from './coordinates';
import { findHourAt, getColorAt, getHourStart, type EvaluatedForecast } from './evaluatedForecast';
import type { Field } from './field';
import { isStale } from './freshness';
import { getModelAgreement } from './modelAgreement';
import { listThresholds } from './thresholds';
import { getOverlapMs, HOUR_MS, type TimeRange } from './time';
import { listReasons, type Breach } from './verdict';
import { isWindowOpen, listWindowsInRange } from './windows';

/** Alerts and morning notices look this far ahead. */
export const ALERT_HORIZON_MS = 48 * HOUR_MS;

export interface FieldAlertInput {
  field: Field;
  forecast: EvaluatedForecast | null;
  announced: AnnouncedHours | undefined;
  now: number;
  /** False when only an edit or the passing of time prompted the planning: nothing is sent. */
  isRefresh: boolean;
  /** Null when window alerts are off. */
  minWindowH: number | null;
}

export interface FieldAlertPlan {
  announced: AnnouncedHours | undefined;
  cancellation: AlertItem | null;
  announcement: AlertItem | null;
}

/** The distinct starts of the hours of `ranges` that end after `fromTime`, ascending. */
function listHourStarts(ranges: readonly TimeRange[], fromTime = -Infinity): number[] {
  const hourStarts = new Set<number>();
  for (const { start, end } of ranges) {
    for (let time = start; time < end; time += HOUR_MS) {
      if (time + HOUR_MS > fromTime) hourStarts.add(time);
    }
  }
  return [...hourStarts].sort((first, second) => first - second);
}

function containsTime(ranges: readonly TimeRange[], time: number): boolean {
  return ranges.some((range) => isWindowOpen(range, time));
}

/** Joins ascending `hourStarts` into runs. */
function joinHours(hourStarts: readonly number[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const time of hourStarts) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === time) lastRange.end += HOUR_MS;
    else ranges.push({ start: time, end: time + HOUR_MS });
  }
  return ranges;
}

/** Built from arrays only, because the order of object keys differs after a reload. */
function computeFingerprint(forecast: EvaluatedForecast): string {
  const { methodId, conditions } = forecast.rules;
  const { sensitiveDirections, rainfastHours, workingHours } = conditions;
  return [
    getPointKey(forecast),
    methodId,
    listThresholds(forecast.rules).map(
      ({ metric, comparison, limit }) => metric + comparison + limit,
    ),
    sensitiveDirections,
    rainfastHours,
    typeof workingHours === 'object' ? [workingHours.from, workingHours.to] : workingHours,
  ].join('|');
}

export function createAlertWindow({ start, end }: TimeRange): AlertWindow {
  return { start, end, isCancelled: false, agreement: null };
}

export function createAlertItem(
  field: Field,
  { zone, fetchedAt }: Pick<AlertItem, 'zone' | 'fetchedAt'>,
): AlertItem {
  return {
    fieldId: field.id,
    fieldName: field.name,
    zone,
    fetchedAt,
    windows: [],
    cancelledRanges: [],
    reasons: [],
    isIncomplete: false,
  };
}

/** Grey hours have no breach, and missing data is no evidence of bad weather. */
function listCancellingBreaches(forecast: EvaluatedForecast, time: number): Breach[] {
  const breaches = findHourAt(forecast, time)?.verdict.breaches ?? [];
  return breaches.filter((breach) => breach.reason !== 'data_missing');
}

function planCancellation(
  { field, now }: FieldAlertInput,
  forecast: EvaluatedForecast,
  announcedRanges: readonly TimeRange[],
): AlertItem | null {
  const cancelledHours = listHourStarts(announcedRanges, now).filter(
    (time) => listCancellingBreaches(forecast, time).length > 0,
  );
  if (cancelledHours.length === 0) return null;

  const cancelledRanges = joinHours(cancelledHours);
  const affectedWindows = announcedRanges.filter((window) =>
    cancelledRanges.some((range) => getOverlapMs(window, range) > 0),
  );
  const greenHours = listHourStarts(affectedWindows, now).filter(
    (time) => getColorAt(forecast, time) === 'green',
  );
  return {
    ...createAlertItem(field, forecast),
    cancelledRanges,
    reasons: listReasons(cancelledHours.flatMap((time) => listCancellingBreaches(forecast, time))),
    windows: joinHours(greenHours).map(createAlertWindow),
  };
}

function planAnnouncement(
  { field, now, minWindowH }: FieldAlertInput,
  forecast: EvaluatedForecast,
  announcedRanges: readonly TimeRange[],
): AlertItem | null {
  if (minWindowH === null || isStale(forecast, now)) return null;

  const countNewHours = (window: TimeRange) =>
    listHourStarts([window]).filter((time) => !containsTime(announcedRanges, time)).length;
  const windows = listWindowsInRange(forecast.windows, { start: now, end: now + ALERT_HORIZON_MS })
    .map(({ start, end }) => ({ start: Math.max(start, getHourStart(forecast, now)), end }))
    .filter((window) => countNewHours(window) >= minWindowH)
    .map((window) => ({
      ...createAlertWindow(window),
      agreement: getModelAgreement(forecast, window),
    }));
  return windows.length > 0 ? { ...createAlertItem(field, forecast), windows } : null;
}

/** Compares a field's announced hours with its current verdicts. */
export function planFieldAlerts(input: FieldAlertInput): FieldAlertPlan {
  const { field, forecast, announced, isRefresh } = input;
  if (!forecast) return { announced, cancellation: null, announcement: null };

  const fingerprint = computeFingerprint(forecast);
  const isEdited = announced?.fingerprint !== fingerprint;
  // Hours expire by the provider's `startTime`, so that a wrong device clock cannot drop them.
  const previousRanges = joinHours(
    listHourStarts(announced?.ranges ?? [], forecast.startTime).filter(
      (time) => !isEdited || containsTime(forecast.windows, time),
    ),
  );

  const cancellation = isRefresh ? planCancellation(input, forecast, previousRanges) : null;
  const announcement = isRefresh ? planAnnouncement(input, forecast, previousRanges) : null;
  const ranges = joinHours(
    listHourStarts([...previousRanges, ...(announcement?.windows ?? [])]).filter(
      (time) => !containsTime(cancellation?.cancelledRanges ?? [], time),
    ),
  );
  return { announced: { fieldId: field.id, fingerprint, ranges }, cancellation, announcement };
}

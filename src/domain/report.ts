import type { CompassPoint } from './compass';
import type { Coordinates } from './coordinates';
import { listHoursInRange, type EvaluatedForecast, type EvaluatedHour } from './evaluatedForecast';
import type { Field } from './field';
import { MODEL_IDS, type ModelId } from './forecast';
import { getDayRange, type TimeZone } from './localTime';
import { computeDeltaT } from './meteorology';
import type { MethodId } from './methods';
import { getModelAgreement, type ModelAgreement } from './modelAgreement';
import type { CustomProfile, PresetProfile, Profile } from './profiles';
import type { Rules } from './rules';
import { MINUTES_PER_DAY, parseClockTime, type TimeRange } from './time';
import { listWindowsInRange } from './windows';

export const MAX_NOTE_LENGTH = 500;

export type ProfileLabel = Pick<PresetProfile, 'preset'> | Pick<CustomProfile, 'preset' | 'name'>;

/** Everything that the shared card shows of a day. It refers to no other record. */
export interface DayReport extends Coordinates {
  fieldName: string;
  profile: ProfileLabel;
  rules: Rules;
  zone: TimeZone;
  localDay: number;
  fetchedAt: number;
  windows: (TimeRange & ModelAgreement)[];
  rows: EvaluatedHour[];
}

/** What was applied, and the weather as measured on site. */
export interface ApplicationRecord {
  product?: string;
  rate?: string;
  areaHa?: number;
  operator?: string;
  /** Field-local "HH:mm". An `endTime` before `startTime` is on the next day. */
  startTime?: string;
  endTime?: string;
  windKmh?: number;
  windFrom?: CompassPoint;
  tempC?: number;
  rhPct?: number;
}

/** A row of the decision log. Its immutable snapshot, a DayReport, is stored separately. */
export interface LogEntry {
  id: string;
  fieldId: string;
  fieldName: string;
  methodId: MethodId;
  zone: TimeZone;
  localDay: number;
  windows: TimeRange[];
  sharedAt: number;
  note: string | null;
  application: ApplicationRecord;
}

/** An entry with its snapshot, which is null when its file is unreadable. */
export interface LogRecord extends LogEntry {
  snapshot: DayReport | null;
}

export function createDayReport(
  field: Field,
  profile: Profile,
  forecast: EvaluatedForecast,
  localDay: number,
): DayReport {
  const dayRange = getDayRange(localDay, forecast.zone);
  return {
    fieldName: field.name,
    lat: field.lat,
    lon: field.lon,
    profile:
      profile.preset === 'custom'
        ? { preset: 'custom', name: profile.name }
        : { preset: profile.preset },
    rules: forecast.rules,
    zone: forecast.zone,
    localDay,
    fetchedAt: forecast.fetchedAt,
    windows: listWindowsInRange(forecast.windows, dayRange).map((window) => ({
      start: window.start,
      end: window.end,
      ...getModelAgreement(forecast, window),
    })),
    rows: listHoursInRange(forecast, dayRange),
  };
}

export function createLogEntry(
  report: DayReport,
  details: Pick<LogEntry, 'id' | 'fieldId' | 'sharedAt' | 'note'>,
): LogEntry {
  return {
    ...details,
    fieldName: report.fieldName,
    methodId: report.rules.methodId,
    zone: report.zone,
    localDay: report.localDay,
    windows: report.windows.map(({ start, end }) => ({ start, end })),
    application: {},
  };
}

/** The models that contribute to at least one of `rows`. */
export function listModelsUsed(rows: readonly EvaluatedHour[]): ModelId[] {
  return MODEL_IDS.filter((modelId) => rows.some(({ hour }) => hour.modelsUsed.includes(modelId)));
}

export function computeMeasuredDeltaT({ tempC, rhPct }: ApplicationRecord): number | null {
  return tempC === undefined || rhPct === undefined ? null : computeDeltaT(tempC, rhPct);
}

/** The `rows` of a day that overlap the application's times; all of them when it has none. */
export function listApplicationRows(
  rows: readonly EvaluatedHour[],
  { startTime = '00:00', endTime = '00:00' }: ApplicationRecord,
): EvaluatedHour[] {
  const startMinute = parseClockTime(startTime);
  const endMinute = endTime > startTime ? parseClockTime(endTime) : MINUTES_PER_DAY;
  return rows.filter(
    ({ hour }) => hour.localMinute + 60 > startMinute && hour.localMinute < endMinute,
  );
}

import Papa from 'papaparse';

import { mapInTimeSlices } from '../core/tasks';
import type { EvaluatedHour } from '../domain/evaluatedForecast';
import { getLocalTime, type TimeZone } from '../domain/localTime';
import { METHODS } from '../domain/methods';
import { computeMeasuredDeltaT, listApplicationRows, type LogRecord } from '../domain/report';
import { HOUR_MS } from '../domain/time';
import { listReasons, type Metric, type VerdictColor } from '../domain/verdict';
import type { I18n } from '../i18n/createI18n';
import { formatClockTime, formatIsoDate } from '../i18n/timeFormat';
import type { MessageKey } from '../i18n/translate';
import { METRIC_QUANTITIES, type Quantity } from '../i18n/units';
import { formatMapUrl } from '../i18n/valueFormat';

type Cell = [header: string, text: string | null | undefined];

/** Excel reads a CSV as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Enough for the smallest amount, 0.01 mm, to stay above zero in inches. */
const RAIN_DECIMAL_COUNT = 4;

/** Papa's own option would also escape negative numbers, which are strings with a decimal comma. */
function escapeFormula(text: string | null | undefined): string | undefined {
  return text?.replace(/^(?=\s*[=+\-@])/, "'");
}

function formatTimestamp(time: number, zone: TimeZone): string {
  const { localDay, localMinute } = getLocalTime(time, zone);
  return `${formatIsoDate(localDay)} ${formatClockTime(localMinute, '24h')}`;
}

function createNumberCell(
  i18n: I18n,
  key: MessageKey,
  quantity: Quantity,
  value: number | null | undefined,
): Cell {
  const decimalCount = quantity === 'rain' ? RAIN_DECIMAL_COUNT : undefined;
  const text = typeof value === 'number' ? i18n.formatNumber(quantity, value, decimalCount) : null;
  return [`${i18n.t(key)} (${i18n.getUnit(quantity)})`, text];
}

function listEntryCells(record: LogRecord, { t, formatProfile, formatWindow }: I18n): Cell[] {
  const { snapshot, zone } = record;
  return [
    [t('csv.date'), formatIsoDate(record.localDay)],
    [t('csv.field'), escapeFormula(record.fieldName)],
    [t('csv.location'), snapshot && formatMapUrl(snapshot)],
    [t('editor.method'), t(`methods.${record.methodId}.name`)],
    [t('profile.title'), escapeFormula(snapshot && formatProfile(snapshot.profile))],
    [t('csv.windows'), record.windows.map((window) => formatWindow(window, zone)).join(' | ')],
    [t('csv.timeZone'), escapeFormula(zone.name)],
    [t('csv.sharedAt'), formatTimestamp(record.sharedAt, zone)],
    [t('csv.fetchedAt'), snapshot && formatTimestamp(snapshot.fetchedAt, zone)],
    [t('report.note'), escapeFormula(record.note)],
  ];
}

function listApplicationCells({ application }: LogRecord, i18n: I18n): Cell[] {
  const { t } = i18n;
  return [
    [t('application.product'), escapeFormula(application.product)],
    [t('application.rate'), escapeFormula(application.rate)],
    createNumberCell(i18n, 'application.area', 'area', application.areaHa),
    [t('application.operator'), escapeFormula(application.operator)],
    [t('application.start'), application.startTime],
    [t('application.end'), application.endTime],
    createNumberCell(i18n, 'csv.measuredWind', 'speed', application.windKmh),
    [
      t('csv.measuredDirection'),
      application.windFrom && t(`compass.short.${application.windFrom}`),
    ],
    createNumberCell(i18n, 'csv.measuredTemperature', 'temperature', application.tempC),
    createNumberCell(i18n, 'csv.measuredHumidity', 'percent', application.rhPct),
    createNumberCell(
      i18n,
      'csv.measuredDeltaT',
      'temperatureDifference',
      computeMeasuredDeltaT(application),
    ),
  ];
}

/** The forecast over the hours of the application, or over the day when no time is recorded. */
function listForecastCells(
  { snapshot, application, methodId, zone }: LogRecord,
  i18n: I18n,
): Cell[] {
  const { t, formatWindow, formatReasons } = i18n;
  const rows: EvaluatedHour[] = snapshot ? listApplicationRows(snapshot.rows, application) : [];
  const [start, lastStart] = [rows[0]?.hour.time, rows.at(-1)?.hour.time];
  const countHours = (color: VerdictColor) =>
    snapshot && String(rows.filter(({ verdict }) => verdict.color === color).length);
  const summarize = (
    key: MessageKey,
    metric: Metric,
    aggregate: (...values: number[]) => number,
  ) => {
    const values = rows.flatMap(({ hour }) => hour[metric] ?? []);
    return createNumberCell(
      i18n,
      key,
      METRIC_QUANTITIES[metric],
      values.length > 0 ? aggregate(...values) : null,
    );
  };
  return [
    [
      t('csv.period'),
      start && lastStart ? formatWindow({ start, end: lastStart + HOUR_MS }, zone) : null,
    ],
    [`${t('verdict.green')} (h)`, countHours('green')],
    [`${t('verdict.amber')} (h)`, countHours('amber')],
    [`${t('verdict.red')} (h)`, countHours('red')],
    [
      t('report.reasons'),
      formatReasons(listReasons(rows.flatMap(({ verdict }) => verdict.breaches))),
    ],
    summarize('csv.maxWind', METHODS[methodId].windMetric, Math.max),
    summarize('csv.maxGust', 'gust', Math.max),
    summarize('csv.minTemperature', 't2', Math.min),
    summarize('csv.maxTemperature', 't2', Math.max),
    summarize('csv.minHumidity', 'rh', Math.min),
    summarize('csv.minDeltaT', 'deltaT', Math.min),
    summarize('csv.maxDeltaT', 'deltaT', Math.max),
    summarize('csv.totalRain', 'rainMm', (...values) => values.reduce((sum, value) => sum + value)),
  ];
}

/** One row per entry, oldest first. Languages with a decimal comma separate cells with ";". */
export async function formatLogAsCsv(records: readonly LogRecord[], i18n: I18n): Promise<string> {
  const sortedRecords = [...records].sort(
    (first, second) => first.localDay - second.localDay || first.sharedAt - second.sharedAt,
  );
  const rows = await mapInTimeSlices(sortedRecords, (record) =>
    Object.fromEntries(
      [listEntryCells, listApplicationCells, listForecastCells].flatMap((listCells) =>
        listCells(record, i18n),
      ),
    ),
  );
  const delimiter = i18n.lang === 'en' ? ',' : ';';
  // Quotes keep a cell whole in a spreadsheet that splits at both delimiters.
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, quotes: true });
}

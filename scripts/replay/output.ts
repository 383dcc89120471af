import {
  listHoursInRange,
  type EvaluatedForecast,
  type EvaluatedHour,
} from '../../src/domain/evaluatedForecast';
import { getLocalDay } from '../../src/domain/localTime';
import { METHODS, type Method } from '../../src/domain/methods';
import { HOUR_MS } from '../../src/domain/time';
import { listReasons, type Metric } from '../../src/domain/verdict';
import { formatClockTime, formatIsoDate, formatWindowRange } from '../../src/i18n/timeFormat';

const DECIMAL_COUNTS: Partial<Record<Metric, number>> = { rainMm: 2, inversionStrength: 2, kp: 0 };
const SHORT_HEADINGS: Partial<Record<Metric, string>> = {
  inversionStrength: 't80-t2',
  sunElevationDeg: 'sunDeg',
};

function listTableMetrics(method: Method): Metric[] {
  const metrics: Metric[] = [method.windMetric, 'gust', 'dirDeg', 't2', 'rh', 'rainMm', 'rainProb'];
  if (method.isSpray) metrics.push('deltaT', 'inversionStrength');
  if (method.usesKp) metrics.push('kp');
  if (method.usesHeatStress) metrics.push('heatIndex');
  if (method.usesSun) metrics.push('cloudPct', 'sunElevationDeg');
  return metrics;
}

function formatHourCells({ hour, verdict }: EvaluatedHour, metrics: readonly Metric[]): string[] {
  return [
    `${formatIsoDate(hour.localDay)} ${formatClockTime(hour.localMinute, '24h')}`,
    verdict.color,
    ...metrics.map((metric) => hour[metric]?.toFixed(DECIMAL_COUNTS[metric] ?? 1) ?? '-'),
    listReasons(verdict.breaches).join(', '),
  ];
}

function alignColumns(headings: string[], rows: string[][]): string[] {
  const widths = headings.map((heading, index) =>
    Math.max(heading.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  return [headings, ...rows].map((row) => {
    const cells = row.map((cell, index) => cell.padEnd(widths[index] ?? 0));
    return cells.join('  ').trimEnd();
  });
}

export function formatReplayTable(forecast: EvaluatedForecast): string {
  const { lat, lon, zone, startTime, hourCount, rules, windows } = forecast;
  const metrics = listTableMetrics(METHODS[rules.methodId]);
  const headings = metrics.map((metric) => SHORT_HEADINGS[metric] ?? metric);
  const range = { start: startTime, end: startTime + hourCount * HOUR_MS };
  const rows = listHoursInRange(forecast, range).map((hour) => formatHourCells(hour, metrics));
  const windowLines = windows.map((window) => {
    const date = formatIsoDate(getLocalDay(window.start, zone));
    return `Window ${date} ${formatWindowRange(window, zone, '24h')} (${window.hourCount} h)`;
  });
  return [
    `${rules.methodId} at ${lat}, ${lon} (${zone.name}); km/h, °C, mm`,
    '',
    ...alignColumns(['time', 'color', ...headings, 'reasons'], rows),
    '',
    windowLines.join('\n') || 'No suitable window.',
  ].join('\n');
}

export function formatReplayJson({ verdicts, windows, zone }: EvaluatedForecast): string {
  return JSON.stringify({
    hours: verdicts.map(({ time, color, breaches }) => ({
      time: new Date(time).toISOString(),
      color,
      reasons: listReasons(breaches),
    })),
    windows: windows.map((window) => ({ label: formatWindowRange(window, zone, '24h') })),
  });
}

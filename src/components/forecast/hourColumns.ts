import type { ForecastHour } from '../../domain/forecast';
import { METHODS, type MethodId } from '../../domain/methods';
import type { HourVerdict, Metric } from '../../domain/verdict';
import type { I18n } from '../../i18n/createI18n';
import { NO_VALUE } from '../../i18n/valueFormat';

/** A column of the hourly table. Each cell has a main line and a second line. */
export interface HourColumn {
  /** The main line. */
  metric: Metric;
  /** Other metrics whose breach tints the cell. */
  relatedMetrics: Metric[];
  title: string;
  subtitle: string;
  formatDetail(hour: ForecastHour, verdict: HourVerdict): string;
  flex: number;
  hasWindArrow?: boolean;
}

export function listHourColumns(
  methodId: MethodId,
  { t, formatCell, formatCellWithUnit }: I18n,
): HourColumn[] {
  const method = METHODS[methodId];
  const wind: HourColumn = {
    metric: method.windMetric,
    relatedMetrics: ['gust', 'dirDeg'],
    title: t(`table.${method.windMetric}`),
    subtitle: t('table.gust'),
    formatDetail: (hour) => formatCell('gust', hour.gust),
    flex: 1.25,
    hasWindArrow: true,
  };
  const air: HourColumn = {
    metric: 't2',
    relatedMetrics: ['rh'],
    title: t('table.t2'),
    subtitle: t('table.rh'),
    formatDetail: (hour) => formatCellWithUnit('rh', hour.rh),
    flex: 1,
  };
  const stability: HourColumn = {
    metric: 'deltaT',
    relatedMetrics: ['inversionStrength'],
    title: 'ΔT',
    subtitle: t('table.inversion'),
    formatDetail: (hour) => (hour.hasInversion ? t('table.inversion') : NO_VALUE),
    flex: 1,
  };
  const rain: HourColumn = {
    metric: 'rainMm',
    relatedMetrics: ['rainProb'],
    title: t('table.rain'),
    subtitle: t('table.rainProb'),
    formatDetail: (hour) => formatCellWithUnit('rainProb', hour.rainProb),
    flex: 1.1,
  };
  const kp: HourColumn = {
    metric: 'kp',
    relatedMetrics: [],
    title: 'Kp',
    subtitle: '',
    formatDetail: () => '',
    flex: 0.55,
  };
  const heat: HourColumn = {
    metric: 'heatIndex',
    relatedMetrics: [],
    title: t('table.heatIndex'),
    subtitle: t('table.heat'),
    formatDetail: (_hour, { breaches }) =>
      breaches.some(({ reason }) => reason === 'heat') ? t('table.heat') : NO_VALUE,
    flex: 1,
  };
  const light: HourColumn = {
    metric: 'sunElevationDeg',
    relatedMetrics: ['cloudPct'],
    title: t('table.sun'),
    subtitle: t('table.cloud'),
    formatDetail: (hour) => formatCellWithUnit('cloudPct', hour.cloudPct),
    flex: 1,
  };
  return [
    wind,
    ...(method.usesSun ? [light] : []),
    air,
    ...(method.usesHeatStress ? [heat] : []),
    stability,
    rain,
    kp,
  ];
}

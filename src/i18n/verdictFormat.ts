import type { MessageKey, Translate } from './translate';
import { joinParts, type ValueFormatters } from './valueFormat';
import { findNearestCompassPoint } from '../domain/compass';
import type { EvaluatedHour } from '../domain/evaluatedForecast';
import type { ForecastHour } from '../domain/forecast';
import type { Method } from '../domain/methods';
import type { ModelAgreement } from '../domain/modelAgreement';
import type { ProfileLabel } from '../domain/report';
import type { Comparison, Threshold } from '../domain/thresholds';
import type { Breach, Metric, Reason } from '../domain/verdict';

const COMPARISON_KEYS: Record<Comparison, MessageKey> = {
  '<': 'thresholds.below',
  '<=': 'thresholds.atMost',
  '>': 'thresholds.above',
  '>=': 'thresholds.atLeast',
};

export function createVerdictFormatters(
  t: Translate,
  { formatMetric, formatCellWithUnit }: ValueFormatters,
) {
  const formatBearing = (bearingDeg: number) =>
    t(`compass.short.${findNearestCompassPoint(bearingDeg)}`);

  function formatMeasurement({ reason, metric, value, limit }: Breach): string {
    if (value === null || limit === null) return t(`metrics.${metric}.name`);
    if (reason === 'wind_direction' && metric === 'wind10') return t('reasons.wind_low.short');
    const valueText = metric === 'dirDeg' ? formatBearing(limit) : formatMetric(metric, value);
    return t(`metrics.${metric}.value`, { value: valueText });
  }

  /** "22 km/h", "toward SE", "1.2 mm in 3 h", or the name of the missing input. */
  function formatBreachValue(breach: Breach): string {
    const value = formatMeasurement(breach);
    return breach.hoursAhead ? t('verdict.hoursAhead', { value, hours: breach.hoursAhead }) : value;
  }

  function formatBreach(breach: Breach): string {
    const label = t(`reasons.${breach.reason}.title`);
    return t('common.labelled', { label, text: formatBreachValue(breach) });
  }

  return {
    formatBreachValue,
    formatBreach,

    /** A table row as a screen reader says it. */
    formatSpokenHour(
      { hour, verdict }: EvaluatedHour,
      hourText: string,
      metrics: readonly Metric[],
    ): string {
      return [
        hourText,
        t(`verdict.${verdict.color}`),
        ...verdict.breaches.map(formatBreach),
        ...metrics.map(
          (metric) => `${t(`metrics.${metric}.label`)} ${formatCellWithUnit(metric, hour[metric])}`,
        ),
      ].join(', ');
    },
    formatReasons: (reasons: readonly Reason[]) =>
      reasons.map((reason) => t(`reasons.${reason}.short`)).join(', '),
    formatProfile: (profile: ProfileLabel) =>
      profile.preset === 'custom' ? profile.name : t(`presets.${profile.preset}.name`),
    formatAgreement: ({ agreeingCount, modelCount }: ModelAgreement) =>
      modelCount === 1
        ? t('verdict.singleModel')
        : t('verdict.agreement', { count: agreeingCount, total: modelCount }),

    /** "Wind 16 km/h from NE · gusts 24 km/h". */
    formatWind(hour: ForecastHour, { windMetric }: Method): string {
      const speed = `${t(`metrics.${windMetric}.label`)} ${formatCellWithUnit(windMetric, hour[windMetric])}`;
      return joinParts(
        hour.dirDeg === null
          ? speed
          : t('verdict.windFrom', { speed, direction: formatBearing(hour.dirDeg) }),
        t('verdict.gusts', { speed: formatCellWithUnit('gust', hour.gust) }),
      );
    },

    /** "above 20 km/h" or "from 20% to 80%". */
    formatThreshold({ metric, comparison, limit, upperLimit }: Threshold): string {
      const limitText = formatMetric(metric, limit);
      return upperLimit === null
        ? t(COMPARISON_KEYS[comparison], { limit: limitText })
        : t('thresholds.between', {
            limit: limitText,
            upperLimit: formatMetric(metric, upperLimit),
          });
    },
  };
}

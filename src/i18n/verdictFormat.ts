import type { MessageKey, Translate } from './translate';
import { joinParts, type ValueFormatters } from './valueFormat';
import { findNearestCompassPoint } from '../domain/compass';
import type { ForecastHour } from '../domain/forecast';
import type { Method } from '../domain/methods';
import type { ModelAgreement } from '../domain/modelAgreement';
import type { ProfileLabel } from '../domain/report';
import type { Comparison, Threshold } from '../domain/thresholds';
import type { Breach, Reason } from '../domain/verdict';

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

  function formatMeasurement({ metric, value, limit }: Breach): string {
    if (value === null || limit === null) return t(`metrics.${metric}.name`);
    const valueText = metric === 'dirDeg' ? formatBearing(limit) : formatMetric(metric, value);
    return t(`metrics.${metric}.value`, { value: valueText });
  }

  /** "22 km/h", "toward SE", "1.2 mm in 3 h", or the name of the missing input. */
  function formatBreachValue(breach: Breach): string {
    const value = formatMeasurement(breach);
    return breach.hoursAhead ? t('verdict.hoursAhead', { value, hours: breach.hoursAhead }) : value;
  }

  return {
    formatBreachValue,
    formatBreach: (breach: Breach) =>
      t('common.labelled', {
        label: t(`reasons.${breach.reason}.title`),
        text: formatBreachValue(breach),
      }),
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

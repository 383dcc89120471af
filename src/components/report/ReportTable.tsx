import { StyleSheet, View } from 'react-native';

import { ReportText } from './ReportText';
import type { ForecastHour } from '../../domain/forecast';
import { METHODS } from '../../domain/methods';
import type { DayReport } from '../../domain/report';
import { listReasons, type Metric } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import { METRIC_QUANTITIES } from '../../i18n/units';
import { capitalizeText, NO_VALUE } from '../../i18n/valueFormat';
import { PALETTES } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { WindArrow } from '../forecast/WindArrow';
import { layout } from '../ui/layout';
import { VerdictBadge } from '../ui/VerdictBadge';

export function ReportTable({ rows, rules }: Pick<DayReport, 'rows' | 'rules'>) {
  const { t, formatHour, formatCell, formatReasons, formatSpokenHour, getUnit } = useI18n();
  const { windMetric } = METHODS[rules.methodId];
  const columns: { metric: Metric; title: string; width: number }[] = [
    { metric: windMetric, title: t(`table.${windMetric}`), width: 42 },
    { metric: 'gust', title: capitalizeText(t('table.gust')), width: 42 },
    { metric: 'deltaT', title: 'ΔT', width: 36 },
    { metric: 'inversionStrength', title: capitalizeText(t('table.inversion')), width: 28 },
    { metric: 'rainMm', title: t('table.rain'), width: 39 },
    { metric: 'kp', title: 'Kp', width: 20 },
  ];

  const metrics = columns.map(({ metric }) => metric);

  function formatValue(metric: Metric, hour: ForecastHour): string {
    if (metric !== 'inversionStrength') return formatCell(metric, hour[metric]);
    return hour.hasInversion ? t('common.yes') : NO_VALUE;
  }

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <ReportText color="textSubtle" style={[layout.fill, styles.reasonsTitle]}>
          {t('report.reasons')}
        </ReportText>
        {columns.map(({ metric, title, width }) => (
          <ReportText key={metric} color="textSubtle" style={[styles.title, { width }]}>
            {`${title}\n${metric === 'inversionStrength' ? '' : getUnit(METRIC_QUANTITIES[metric])}`}
          </ReportText>
        ))}
      </View>
      {rows.map(({ hour, verdict }) => (
        <View
          key={hour.time}
          testID="report-row"
          accessible
          aria-label={formatSpokenHour({ hour, verdict }, formatHour(hour.localMinute), metrics)}
          style={[styles.row, verdict.color === 'green' && styles.greenRow]}
        >
          <ReportText style={hour.localMinute % 60 === 0 ? styles.hour : styles.halfHour}>
            {formatHour(hour.localMinute)}
          </ReportText>
          <VerdictBadge color={verdict.color} size={16} />
          <ReportText style={[layout.fill, styles.reasons]}>
            {capitalizeText(formatReasons(listReasons(verdict.breaches))) ||
              t(`verdict.${verdict.color}`)}
          </ReportText>
          {columns.map(({ metric, width }) => (
            <View key={metric} style={[styles.cell, { width }]}>
              {metric === windMetric && <WindArrow dirDeg={hour.dirDeg} size={11} />}
              <ReportText variant="captionStrong">{formatValue(metric, hour)}</ReportText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: PALETTES.light.border,
  },
  header: { alignItems: 'flex-start' },
  greenRow: { backgroundColor: PALETTES.light.greenSurface },
  hour: { width: 42 },
  halfHour: { width: 60 },
  reasons: { marginLeft: SPACING.xs },
  reasonsTitle: { marginLeft: 62 },
  title: { textAlign: 'right' },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});

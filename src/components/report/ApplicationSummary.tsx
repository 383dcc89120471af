import { StyleSheet, View } from 'react-native';

import { ReportText } from './ReportText';
import { findNearestCompassPoint, type CompassPoint } from '../../domain/compass';
import {
  computeMeasuredDeltaT,
  listApplicationRows,
  type ApplicationRecord,
  type DayReport,
} from '../../domain/report';
import { parseClockTime } from '../../domain/time';
import type { Metric } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import { NO_VALUE } from '../../i18n/valueFormat';
import { PALETTES } from '../../theme/palettes';
import { GAP, RADIUS, SPACING } from '../../theme/tokens';
import { layout } from '../ui/layout';

interface ApplicationSummaryProps {
  report: DayReport;
  application: ApplicationRecord;
}

function SummaryRow({ cells: [label, recorded, forecast] }: { cells: (string | undefined)[] }) {
  return (
    <View style={layout.columns}>
      <ReportText color="textSubtle" style={styles.label}>
        {label}
      </ReportText>
      <ReportText variant="captionStrong" style={layout.fill}>
        {recorded}
      </ReportText>
      {forecast !== undefined && <ReportText style={layout.fill}>{forecast}</ReportText>}
    </View>
  );
}

/** The values measured on site, beside the forecast's range over the application's hours. */
function Measurements({ report, application }: ApplicationSummaryProps) {
  const { t, formatCell, formatCellWithUnit, formatMetric } = useI18n();
  const hours = listApplicationRows(report.rows, application).map(({ hour }) => hour);
  const formatPoint = (point: CompassPoint) => t(`compass.short.${point}`);

  function createRow(metric: Metric, measuredValue: number | null | undefined): string[] | null {
    if (typeof measuredValue !== 'number') return null;
    const values = hours.flatMap((hour) => hour[metric] ?? []);
    const [min, max] =
      values.length > 0 ? [Math.min(...values), Math.max(...values)] : [null, null];
    const minText =
      formatCell(metric, min) === formatCell(metric, max) ? '' : `${formatCell(metric, min)} … `;
    return [
      t(`metrics.${metric}.label`),
      formatMetric(metric, measuredValue),
      minText + formatCellWithUnit(metric, max),
    ];
  }

  const forecastPoints = new Set(
    hours.flatMap((hour) => hour.dirDeg ?? []).map(findNearestCompassPoint),
  );
  const rows = [
    createRow('wind10', application.windKmh),
    application.windFrom
      ? [
          t('application.windFrom'),
          formatPoint(application.windFrom),
          [...forecastPoints].map(formatPoint).join(', ') || NO_VALUE,
        ]
      : null,
    createRow('t2', application.tempC),
    createRow('rh', application.rhPct),
    createRow('deltaT', computeMeasuredDeltaT(application)),
  ].filter((row) => row !== null);
  if (rows.length === 0) return null;

  const header = ['', t('application.measured'), t('application.forecast')];
  return (
    <View>
      {[header, ...rows].map((cells) => (
        <SummaryRow key={cells[0]} cells={cells} />
      ))}
    </View>
  );
}

export function ApplicationSummary({ report, application }: ApplicationSummaryProps) {
  const { t, formatQuantity, formatMinute } = useI18n();
  const { product, rate, areaHa, operator, startTime, endTime } = application;
  if (Object.values(application).every((value) => value === undefined)) return null;

  const times =
    startTime &&
    endTime &&
    [startTime, endTime].map(parseClockTime).map(formatMinute).join(' → ') +
      (endTime < startTime ? ' +1' : '');
  const details = [
    [t('application.product'), product],
    [t('application.rate'), rate],
    [t('application.area'), areaHa === undefined ? undefined : formatQuantity('area', areaHa)],
    [t('application.operator'), operator],
    [t('application.times'), times],
  ].filter(([, text]) => text);

  return (
    <View style={[layout.tightStack, styles.panel]}>
      <View>
        <ReportText variant="label">{t('application.title')}</ReportText>
        {details.map((cells) => (
          <SummaryRow key={cells[0]} cells={cells} />
        ))}
      </View>
      <Measurements report={report} application={application} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: GAP,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: PALETTES.light.surfaceInset,
  },
  label: { width: 96 },
});

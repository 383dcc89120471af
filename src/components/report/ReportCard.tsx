import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApplicationSummary } from './ApplicationSummary';
import { ReportTable } from './ReportTable';
import { ReportText } from './ReportText';
import { getDayRange } from '../../domain/localTime';
import { listModelsUsed, type ApplicationRecord, type DayReport } from '../../domain/report';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText, formatCoordinates, formatMapUrl, joinParts } from '../../i18n/valueFormat';
import { PALETTES } from '../../theme/palettes';
import { ThemeContext } from '../../theme/ThemeContext';
import { THEMES } from '../../theme/themes';
import { GAP, RADIUS, SPACING } from '../../theme/tokens';
import { layout } from '../ui/layout';

export interface ReportCardProps {
  report: DayReport;
  note: string | null;
  application?: ApplicationRecord;
}

const MemoizedReportTable = memo(ReportTable);

function ReportWindows({ windows, zone, localDay }: DayReport) {
  const { t, formatLongWindowOfDay, formatAgreement } = useI18n();
  if (windows.length === 0) return <ReportText variant="label">{t('report.noWindow')}</ReportText>;
  return (
    <View style={[layout.tightRow, layout.wrap]}>
      {windows.map((window) => (
        <View key={window.start} style={styles.window}>
          <ReportText variant="label" color="greenText">
            {capitalizeText(formatLongWindowOfDay(window, zone, localDay))}
          </ReportText>
          <ReportText color="greenText">{formatAgreement(window)}</ReportText>
        </View>
      ))}
    </View>
  );
}

/** The shared image. It is light in every theme. */
export function ReportCard({ report, note, application = {} }: ReportCardProps) {
  const { t, formatLongDate, formatProfile, formatDateTime, formatZone } = useI18n();
  const { zone, localDay, rules, rows } = report;
  return (
    <ThemeContext value={THEMES.light}>
      <View style={styles.banner}>
        <View style={layout.spreadRow}>
          <ReportText variant="title" color="onAccent" style={layout.shrink}>
            {report.fieldName}
          </ReportText>
          <ReportText variant="label" color="onAccent">
            Amaina
          </ReportText>
        </View>
        <ReportText variant="label" color="onAccent">
          {capitalizeText(formatLongDate(localDay))}
        </ReportText>
        <ReportText color="onAccent">
          {joinParts(
            t(`methods.${rules.methodId}.name`),
            formatProfile(report.profile),
            formatCoordinates(report),
          )}
        </ReportText>
        <ReportText color="onAccent">{formatMapUrl(report)}</ReportText>
      </View>
      <View style={[layout.tightStack, styles.section]}>
        <ReportWindows {...report} />
        {note ? (
          <ReportText variant="caption">
            {t('common.labelled', { label: t('report.note'), text: note })}
          </ReportText>
        ) : null}
      </View>
      <MemoizedReportTable rows={rows} rules={rules} />
      <View style={[layout.tightStack, styles.section]}>
        <ApplicationSummary report={report} application={application} />
        <ReportText color="textSubtle">
          {joinParts(
            t('alerts.forecastFrom', { time: formatDateTime(report.fetchedAt, zone) }),
            t('status.fieldTime', { zone: formatZone(getDayRange(localDay, zone).end - 1, zone) }),
            listModelsUsed(rows).join(', '),
            t('common.dataCredit'),
          )}
        </ReportText>
        <ReportText color="textSubtle">{t('common.disclaimer')}</ReportText>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 2, padding: GAP, backgroundColor: PALETTES.light.accent },
  section: { padding: GAP },
  window: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: PALETTES.light.greenSurface,
  },
});

import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExplanationSheet } from './ExplanationSheet';
import { ForecastBanner } from './ForecastBanner';
import { ForecastFooter } from './ForecastFooter';
import { listHourColumns } from './hourColumns';
import { HourRow, HourTableHeader } from './HourTable';
import { PullToRefresh } from './PullToRefresh';
import { WindChart } from './WindChart';
import {
  getHourStart,
  listHoursInRange,
  type EvaluatedForecast,
  type EvaluatedHour,
} from '../../domain/evaluatedForecast';
import { MODEL_IDS } from '../../domain/forecast';
import { getDayRange } from '../../domain/localTime';
import { useCurrentTime } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { GAP, SPACING } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Below this much screen width per column, the table uses its compact layout. */
const MIN_WIDTH_PER_COLUMN = 70;

function MissingModelBanner({ rows }: { rows: readonly EvaluatedHour[] }) {
  const { t, formatHour } = useI18n();
  const hour = rows.find((row) => row.hour.modelsUsed.length < MODEL_IDS.length)?.hour;
  if (!hour) return null;
  const { modelsUsed } = hour;
  const values = {
    count: modelsUsed.length,
    models: modelsUsed.join(', '),
    time: formatHour(hour.localMinute),
  };
  const message = t(modelsUsed.length === 0 ? 'forecast.noModels' : 'forecast.fewerModels', values);
  return <Banner tone="grey" icon="layers-outline" message={message} />;
}

/** The chart and the hourly table of one local day. Today starts at the current hour. */
export const DayForecast = memo(function DayForecast({
  forecast,
  localDay,
}: {
  forecast: EvaluatedForecast;
  localDay: number;
}) {
  const i18n = useI18n();
  const { t } = i18n;
  const { width, fontScale } = useWindowDimensions();
  const currentHourStart = getHourStart(forecast, useCurrentTime());
  const listRef = useRef<SectionList<EvaluatedHour>>(null);
  const [showsPastHours, setShowsPastHours] = useState(false);
  const [explainedTime, setExplainedTime] = useState<number | null>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [localDay]);

  const { methodId } = forecast.rules;
  const columns = useMemo(() => listHourColumns(methodId, i18n), [methodId, i18n]);
  const isCompact = width / fontScale / columns.length < MIN_WIDTH_PER_COLUMN;
  const range = getDayRange(localDay, forecast.zone);
  const allRows = listHoursInRange(forecast, range);
  const rows = showsPastHours
    ? allRows
    : allRows.filter(({ hour }) => hour.time >= currentHourStart);

  const header = (
    <View style={styles.header}>
      <ForecastBanner forecast={forecast} />
      {rows.length === 0 ? (
        <EmptyState
          icon="hourglass-outline"
          title={t('forecast.emptyDayTitle')}
          message={t('forecast.emptyDayMessage')}
        />
      ) : (
        <WindChart forecast={forecast} range={range} />
      )}
      <MissingModelBanner rows={rows} />
      {rows.length < allRows.length && (
        <Button
          variant="link"
          icon="chevron-up"
          label={t('forecast.showEarlier')}
          onPress={() => setShowsPastHours(true)}
          style={styles.earlierButton}
        />
      )}
    </View>
  );

  return (
    <>
      <SectionList
        ref={listRef}
        sections={rows.length > 0 ? [{ data: rows }] : []}
        // Keys by index reuse the rows' native views when the day changes.
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={8}
        windowSize={3}
        stickySectionHeadersEnabled
        refreshControl={<PullToRefresh />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={<ForecastFooter forecast={forecast} />}
        ListFooterComponentStyle={styles.footer}
        renderSectionHeader={() => <HourTableHeader columns={columns} isCompact={isCompact} />}
        renderItem={({ item, index }) => (
          <HourRow
            {...item}
            columns={columns}
            isCompact={isCompact}
            isCurrent={item.hour.time === currentHourStart}
            isLast={index === rows.length - 1}
            onPress={setExplainedTime}
          />
        )}
      />
      {explainedTime !== null && (
        <ExplanationSheet
          forecast={forecast}
          time={explainedTime}
          onClose={() => setExplainedTime(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingTop: SPACING.xs },
  header: { gap: GAP, marginBottom: GAP },
  earlierButton: { marginVertical: -GAP },
  footer: { marginTop: GAP },
});

import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlannerRow, type PlannerEntry } from './PlannerRow';
import { findRainStart } from '../../domain/evaluatedForecast';
import type { Field } from '../../domain/field';
import { getDayRange, getLocalDay, getUtcOffsetMinutes } from '../../domain/localTime';
import { compareDayPlans, planDay } from '../../domain/planner';
import { TIER_LIMITS } from '../../domain/tiers';
import { getRemainingRange } from '../../domain/time';
import { useDaySelection } from '../../hooks/useDaySelection';
import { useFieldForecast, useFieldForecasts } from '../../hooks/useForecast';
import { useOpenForecast } from '../../hooks/useOpenForecast';
import { useCurrentTime, useFields, useStatus, useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText } from '../../i18n/valueFormat';
import { GAP, SPACING } from '../../theme/tokens';
import { DataCredit } from '../forecast/DataCredit';
import { OldestForecastBanner } from '../forecast/ForecastBanner';
import { HourAxis } from '../forecast/HourAxis';
import { PullToRefresh } from '../forecast/PullToRefresh';
import { Banner } from '../ui/Banner';
import { CardSegment } from '../ui/CardSegment';
import { ChipBar } from '../ui/ChipBar';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function DayChips({
  today,
  localDay,
  onChange,
}: {
  today: number;
  localDay: number;
  onChange(localDay: number): void;
}) {
  const { t, formatDayName } = useI18n();
  const { forecastDays } = useTierLimits();
  const isLocked = (day: number) => day >= today + forecastDays;
  const days = Array.from(
    { length: Math.min(forecastDays + 1, TIER_LIMITS.pro.forecastDays) },
    (_, offset) => today + offset,
  );
  return (
    <ChipBar
      label={t('planner.day')}
      options={days.map((day) => ({
        value: day,
        label: capitalizeText(formatDayName(day, today)),
        icon: isLocked(day) ? ('lock-closed' as const) : undefined,
      }))}
      value={localDay}
      onChange={onChange}
    />
  );
}

/** Every field against the hours of one day, on the active field's clock. */
export function Planner({ activeField }: { activeField: Field }) {
  const { t, formatTime, formatZone } = useI18n();
  const openForecast = useOpenForecast();
  const now = useCurrentTime();
  const deviceZone = useStatus('deviceZone');
  const zone = useFieldForecast(activeField)?.zone ?? deviceZone;
  const forecasts = useFieldForecasts(useFields());
  const today = getLocalDay(now, zone);
  const [requestedDay, setRequestedDay] = useState(today);
  const [localDay, selectDay] = useDaySelection(today, requestedDay, setRequestedDay);
  const dayRange = useMemo(() => getDayRange(localDay, zone), [localDay, zone]);

  const remainingRange = getRemainingRange(dayRange, now);
  const pastFraction = (remainingRange.start - dayRange.start) / (dayRange.end - dayRange.start);
  const entries = [...forecasts]
    .map(([field, forecast]): PlannerEntry => ({
      field,
      forecast,
      plan: forecast && planDay(forecast.windows, remainingRange, field.conditions.jobHours),
    }))
    .sort((first, second) => compareDayPlans(first.plan, second.plan));
  const loadedForecasts = entries.flatMap(({ forecast }) => forecast ?? []);
  const rainStarts = loadedForecasts.flatMap(
    (forecast) => findRainStart(forecast, remainingRange) ?? [],
  );
  const hasOtherZone = loadedForecasts.some(
    (forecast) => getUtcOffsetMinutes(now, forecast.zone) !== getUtcOffsetMinutes(now, deviceZone),
  );

  const footer = (
    <View style={[layout.stack, styles.footer]}>
      {rainStarts.length > 0 && (
        <Banner
          icon="rainy-outline"
          message={t('planner.rain', {
            count: rainStarts.length,
            time: formatTime(Math.min(...rainStarts), zone),
          })}
        />
      )}
      <DataCredit />
    </View>
  );

  return (
    <>
      <View style={[layout.stack, styles.header]}>
        <DayChips today={today} localDay={localDay} onChange={selectDay} />
        <OldestForecastBanner forecasts={forecasts} />
        <CardSegment isFirst>
          <View style={styles.axis}>
            {hasOtherZone && (
              <Text variant="small" color="textSubtle">
                {formatZone(dayRange.start, zone)}
              </Text>
            )}
            <HourAxis range={dayRange} zone={zone} />
          </View>
        </CardSegment>
      </View>
      <FlatList
        data={entries}
        keyExtractor={({ field }) => field.id}
        renderItem={({ item, index }) => (
          <PlannerRow
            {...item}
            dayRange={dayRange}
            pastFraction={pastFraction}
            showsZone={hasOtherZone}
            isLast={index === entries.length - 1}
            onPress={openForecast}
          />
        )}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.list}
        refreshControl={<PullToRefresh />}
        ListEmptyComponent={
          <CardSegment isLast>
            <View style={styles.axis}>
              <Skeleton height={120} />
            </View>
          </CardSegment>
        }
        ListFooterComponent={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  axis: { gap: SPACING.xs, paddingVertical: 10 },
  list: { paddingHorizontal: SPACING.md },
  footer: { marginVertical: GAP },
});

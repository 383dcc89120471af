import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeSlider } from './TimeSlider';
import { listColors, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import { getDayRange, getLocalDay, type TimeZone } from '../../domain/localTime';
import { TIER_LIMITS } from '../../domain/tiers';
import { getOverlapMs, HOUR_MS, type TimeRange } from '../../domain/time';
import { useTierLimits } from '../../hooks/useStores';
import type { useTimeLapse } from '../../hooks/useTimeLapse';
import { useZoneSuffix } from '../../hooks/useZoneSuffix';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText, joinParts } from '../../i18n/valueFormat';
import { GAP, SPACING } from '../../theme/tokens';
import { DataCredit } from '../forecast/DataCredit';
import { TimeAxis } from '../forecast/TimeAxis';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface TimeLapseCardProps {
  forecast: EvaluatedForecast | null;
  zone: TimeZone;
  /** The start of the current hour. */
  startTime: number;
  timeLapse: ReturnType<typeof useTimeLapse>;
  summary: string;
}

/** A day that takes up less of the slider than this has no room for its name. */
const MIN_LABELLED_FRACTION = 0.12;

const DayMarks = memo(function DayMarks({ range, zone }: { range: TimeRange; zone: TimeZone }) {
  const { formatWeekday } = useI18n();
  const firstDay = getLocalDay(range.start, zone);
  const dayCount = getLocalDay(range.end - 1, zone) - firstDay + 1;
  const segments = Array.from({ length: dayCount }, (_, dayOffset) => {
    const localDay = firstDay + dayOffset;
    const fraction = getOverlapMs(getDayRange(localDay, zone), range) / (range.end - range.start);
    const label = fraction < MIN_LABELLED_FRACTION ? '' : capitalizeText(formatWeekday(localDay));
    return { label, fraction };
  });
  return <TimeAxis segments={segments} />;
});

export function TimeLapseCard({
  forecast,
  zone,
  startTime,
  timeLapse,
  summary,
}: TimeLapseCardProps) {
  const { t, formatDayName, formatTime } = useI18n();
  const navigation = useNavigation();
  const { mapHours } = useTierLimits();
  const { hourOffset, isPlaying, selectHourOffset, togglePlayback } = timeLapse;
  const range = useMemo(
    () => ({ start: startTime, end: startTime + (mapHours + 1) * HOUR_MS }),
    [startTime, mapHours],
  );
  const colors = useMemo(() => listColors(forecast, range), [forecast, range]);

  const time = startTime + hourOffset * HOUR_MS;
  const dayName = formatDayName(getLocalDay(time, zone), getLocalDay(startTime, zone));
  const timeText = `${capitalizeText(dayName)}, ${formatTime(time, zone)}`;
  const { pro } = TIER_LIMITS;

  return (
    <Card style={styles.card}>
      {hourOffset === mapHours && mapHours < pro.mapHours && (
        <Banner
          tone="accent"
          icon="lock-closed"
          message={t('map.upsell', { days: pro.mapHours / 24, checkpoints: pro.maxCheckpoints })}
          action={{
            label: t('common.seePro'),
            onPress: () => navigation.navigate('Paywall', { feature: 'mapHours' }),
          }}
        />
      )}
      <View style={layout.tightRow}>
        <IconButton
          isFilled
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'map.pause' : 'map.play')}
          onPress={togglePlayback}
        />
        <View style={layout.fill}>
          <Text variant="bodyStrong" isFitted>
            {timeText}
          </Text>
          <Text variant="caption" color="textSubtle" isFitted>
            {joinParts(summary, useZoneSuffix(zone))}
          </Text>
        </View>
        <Button variant="link" label={t('tabs.Now')} onPress={() => selectHourOffset(0)} />
      </View>
      <View>
        <TimeSlider
          colors={colors}
          value={hourOffset}
          valueText={timeText}
          onChange={selectHourOffset}
        />
        <DayMarks range={range} zone={zone} />
      </View>
      <DataCredit />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: GAP, paddingBottom: SPACING.sm },
});

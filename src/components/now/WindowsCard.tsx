import { StyleSheet, View } from 'react-native';

import {
  findHourAt,
  findRainAfterWindow,
  getHorizon,
  listHoursInRange,
  type EvaluatedForecast,
} from '../../domain/evaluatedForecast';
import { listFeaturedWindows, type FeaturedWindow } from '../../domain/featuredWindows';
import { getLocalDay } from '../../domain/localTime';
import { isNight } from '../../domain/meteorology';
import { getModelAgreement } from '../../domain/modelAgreement';
import { findMostFrequentReason } from '../../domain/verdict';
import { useCurrentTime, useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText, joinParts } from '../../i18n/valueFormat';
import { SPACING } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

interface WindowsCardProps {
  forecast: EvaluatedForecast;
  onPress(time: number): void;
}

function getWindowIcon(forecast: EvaluatedForecast, { window, roles }: FeaturedWindow): IconName {
  if (roles.includes('todayBest')) return 'star';
  if (roles.includes('tomorrowBest')) return 'calendar';
  const firstHour = findHourAt(forecast, window.start)?.hour;
  return firstHour && isNight(firstHour.sunElevationDeg) ? 'moon' : 'sunny';
}

function WindowRow({
  forecast,
  featured,
  onPress,
}: WindowsCardProps & { featured: FeaturedWindow }) {
  const { t, formatWindow, formatDayName, formatTime, formatAgreement } = useI18n();
  const now = useCurrentTime();
  const { zone } = forecast;
  const { window, roles } = featured;
  const remainingRange = { start: Math.max(window.start, now), end: window.end };
  const agreement = getModelAgreement(forecast, remainingRange);
  const rainStart = findRainAfterWindow(forecast, window);

  const today = getLocalDay(now, zone);
  const startDay = getLocalDay(window.start, zone);
  const isDayImplied =
    roles.includes('open') ||
    roles.includes('todayBest') ||
    (roles.includes('tomorrowBest') && startDay === today + 1);
  const label = joinParts(
    ...roles.map((role) => t(`now.roles.${role}`)),
    !isDayImplied && t('now.starts', { day: formatDayName(startDay, today) }),
  );

  return (
    <Touchable onPress={() => onPress(remainingRange.start)} style={[layout.row, styles.row]}>
      <IconTile icon={getWindowIcon(forecast, featured)} tone="green" />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <Text variant="small" color="textSubtle" style={layout.shrink}>
            {capitalizeText(label)}
          </Text>
          <Pill tone="green" label={t('time.hours', { count: window.hourCount })} />
        </View>
        <Text variant="heading" style={styles.range}>
          {formatWindow(window, zone)}
        </Text>
        <View style={[layout.tightRow, layout.wrap, styles.notes]}>
          <Text
            variant="small"
            color={agreement.agreeingCount < agreement.modelCount ? 'amberText' : 'textSubtle'}
          >
            {formatAgreement(agreement)}
          </Text>
          {rainStart !== null && (
            <Text variant="small" color="amberText">
              {t('now.rainAfter', { time: formatTime(rainStart, zone) })}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

export function WindowsCard({ forecast, onPress }: WindowsCardProps) {
  const { t, formatReasons } = useI18n();
  const now = useCurrentTime();
  const { forecastDays } = useTierLimits();
  const horizon = getHorizon(forecast, now, forecastDays);
  const featuredWindows = listFeaturedWindows(forecast, horizon);

  if (featuredWindows.length > 0) {
    return (
      <RowGroup>
        {featuredWindows.map((featured) => (
          <WindowRow
            key={featured.window.start}
            forecast={forecast}
            featured={featured}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    );
  }

  const verdicts = listHoursInRange(forecast, horizon).map(({ verdict }) => verdict);
  if (verdicts.every(({ color }) => color === 'grey')) return null;
  const reason = findMostFrequentReason(verdicts);
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="hourglass" tone="grey" />}
        label={t('now.noWindow', { days: forecastDays })}
        description={reason ? t('now.mainReason', { reason: formatReasons([reason]) }) : undefined}
        onPress={() => onPress(now)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  range: { marginTop: -2 },
  notes: { rowGap: 0 },
});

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
import { getRemainingRange, MINUTE_MS } from '../../domain/time';
import { findMostFrequentReason } from '../../domain/verdict';
import type { SuitableWindow } from '../../domain/windows';
import { useCurrentTime, useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Translate } from '../../i18n/translate';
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

/** Once `window` is open, the time that is left of it, rounded down. */
function formatWindowLength(window: SuitableWindow, now: number, t: Translate): string {
  if (window.start > now) return t('time.hours', { count: window.hourCount });
  const minuteCount = Math.ceil((window.end - now) / MINUTE_MS);
  const duration =
    minuteCount < 60
      ? t('time.minutes', { count: minuteCount })
      : t('time.hours', { count: Math.floor(minuteCount / 60) });
  return t('now.timeLeft', { duration });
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
  const remainingRange = getRemainingRange(window, now);
  const agreement = getModelAgreement(forecast, remainingRange);
  const rainStart = findRainAfterWindow(forecast, window);

  const today = getLocalDay(now, zone);
  const startDay = getLocalDay(window.start, zone);
  const day = formatDayName(startDay, today);
  const isDayImplied =
    roles.includes('open') ||
    roles.includes('todayBest') ||
    (roles.includes('tomorrowBest') && startDay === today + 1);
  const label = capitalizeText(
    joinParts(
      ...roles.map((role) => t(`now.roles.${role}`)),
      startDay < today && t('now.started', { day }),
      !isDayImplied && t('now.starts', { day }),
    ),
  );

  const rangeText = formatWindow(window, zone);
  const lengthText = formatWindowLength(window, now, t);
  const rainText = rainStart !== null && t('now.rainAfter', { time: formatTime(rainStart, zone) });
  const spokenLabel = [label, rangeText, lengthText, formatAgreement(agreement), rainText]
    .filter(Boolean)
    .join(' ');

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress(remainingRange.start)}
      style={[layout.row, styles.row]}
    >
      <IconTile icon={getWindowIcon(forecast, featured)} tone="green" />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <Text variant="small" color="textSubtle" style={layout.shrink}>
            {label}
          </Text>
          <Pill tone="green" label={lengthText} />
        </View>
        <Text variant="heading" style={styles.range}>
          {rangeText}
        </Text>
        <View style={[layout.tightRow, layout.wrap, styles.notes]}>
          <Text
            variant="small"
            color={agreement.agreeingCount < agreement.modelCount ? 'amberText' : 'textSubtle'}
          >
            {formatAgreement(agreement)}
          </Text>
          {rainText && (
            <Text variant="small" color="amberText">
              {rainText}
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

import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { HourStrip } from './HourStrip';
import {
  findBestWindowOfDay,
  listColors,
  type EvaluatedForecast,
} from '../../domain/evaluatedForecast';
import { getDayRange } from '../../domain/localTime';
import { TIER_LIMITS } from '../../domain/tiers';
import { useCurrentTime, useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText } from '../../i18n/valueFormat';
import { createStylesHook } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { SelectableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const MIN_CARD_WIDTH = 98;
const STRIP_WIDTH = 78;

interface DayStripProps {
  forecast: EvaluatedForecast;
  today: number;
  selectedDay: number;
  onSelect(localDay: number): void;
}

interface DayCardProps extends Omit<DayStripProps, 'selectedDay'> {
  localDay: number;
  isSelected: boolean;
  /** Asks the strip to scroll to the selected card, which is at `cardX`. */
  onReveal(cardX: number): void;
}

const DayCard = memo(function DayCard({
  forecast,
  today,
  localDay,
  isSelected,
  onSelect,
  onReveal,
}: DayCardProps) {
  const styles = useStyles();
  const { t, formatDayName, formatWindowOfDay } = useI18n();
  const bestWindow = findBestWindowOfDay(forecast, localDay, useCurrentTime());
  const colors = listColors(forecast, getDayRange(localDay, forecast.zone));
  const emptyKey = colors.every((color) => color === 'grey')
    ? 'verdict.noData'
    : 'verdict.noWindow';
  const [cardX, setCardX] = useState(0);

  useEffect(() => {
    if (isSelected) onReveal(cardX);
  }, [isSelected, cardX, onReveal]);

  return (
    <SelectableCard
      onLayout={({ nativeEvent }) => setCardX(nativeEvent.layout.x)}
      role="tab"
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={() => onSelect(localDay)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Text variant="label" isSingleLine>
        {capitalizeText(formatDayName(localDay, today))}
      </Text>
      <View style={styles.hours}>
        <HourStrip colors={colors} height={15} nominalWidth={STRIP_WIDTH} />
      </View>
      <Text
        variant="small"
        color={bestWindow ? 'greenText' : 'textSubtle'}
        maxFontSizeMultiplier={1.3}
      >
        {bestWindow ? formatWindowOfDay(bestWindow, forecast.zone, localDay) : t(emptyKey)}
      </Text>
    </SelectableCard>
  );
});

export function DayStrip({ selectedDay, ...cardProps }: DayStripProps) {
  const styles = useStyles();
  const { t, formatDayName } = useI18n();
  const { forecastDays } = useTierLimits();
  const scrollRef = useRef<ScrollView>(null);
  const { today, onSelect } = cardProps;

  const revealCard = useCallback(
    (cardX: number) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, cardX - 1.5 * MIN_CARD_WIDTH) }),
    [],
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {Array.from({ length: forecastDays }, (_, dayOffset) => today + dayOffset).map((localDay) => (
        <DayCard
          key={localDay}
          {...cardProps}
          localDay={localDay}
          isSelected={localDay === selectedDay}
          onReveal={revealCard}
        />
      ))}
      {forecastDays < TIER_LIMITS.pro.forecastDays && (
        <SelectableCard
          isSelected={false}
          onPress={() => onSelect(today + forecastDays)}
          style={styles.card}
        >
          <Text variant="label" isSingleLine>
            {capitalizeText(formatDayName(today + forecastDays, today))}
          </Text>
          <View style={[layout.inlineRow, layout.fill]}>
            <Icon name="lock-closed" size={14} color="textSubtle" />
            <Text variant="captionStrong" color="textSubtle">
              {t('common.pro')}
            </Text>
          </View>
        </SelectableCard>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  card: {
    minWidth: MIN_CARD_WIDTH,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    boxShadow: [],
  },
  hours: { width: STRIP_WIDTH },
  selected: { backgroundColor: colors.accentSurface },
}));

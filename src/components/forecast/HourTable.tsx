import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HourColumn } from './hourColumns';
import { WindArrow } from './WindArrow';
import type { EvaluatedHour } from '../../domain/evaluatedForecast';
import { findBreachColor, listReasons } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import { METRIC_QUANTITIES } from '../../i18n/units';
import { capitalizeText } from '../../i18n/valueFormat';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING, VERDICT_TOKENS } from '../../theme/tokens';
import { CardSegment } from '../ui/CardSegment';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VerdictBadge } from '../ui/VerdictBadge';

const HOUR_WIDTH = 80;
const COMPACT_HOUR_WIDTH = 46;

interface TableProps {
  columns: readonly HourColumn[];
  /** Stacks the badge above the hour and uses smaller figures, for a narrow screen. */
  isCompact: boolean;
}

interface HourRowProps extends TableProps, EvaluatedHour {
  isCurrent: boolean;
  isLast: boolean;
  onPress(time: number): void;
}

export const HourTableHeader = memo(function HourTableHeader({ columns, isCompact }: TableProps) {
  const { getUnit } = useI18n();
  return (
    <View aria-hidden style={{ backgroundColor: useTheme().colors.background }}>
      <CardSegment isFirst inset={isCompact ? SPACING.xs : SPACING.sm}>
        <View style={[styles.row, styles.header]}>
          <View style={isCompact ? styles.compactHour : styles.hour} />
          {columns.map(({ metric, title, subtitle, flex }) => (
            <View key={metric} style={[styles.cell, { flex }]}>
              <Text variant="small" isFitted>
                {title}
              </Text>
              <Text variant="small" color="textSubtle" isFitted>
                {getUnit(METRIC_QUANTITIES[metric])}
              </Text>
              <Text variant="small" color="textSubtle" isFitted>
                {subtitle}
              </Text>
            </View>
          ))}
        </View>
      </CardSegment>
    </View>
  );
});

export const HourRow = memo(function HourRow({
  hour,
  verdict,
  columns,
  isCompact,
  isCurrent,
  isLast,
  onPress,
}: HourRowProps) {
  const { t, formatHour, formatCell, formatSpokenHour, formatReasons } = useI18n();
  const { colors } = useTheme();
  const hourText = isCurrent ? t('tabs.Now') : formatHour(hour.localMinute);
  const metrics = columns.flatMap(({ metric, relatedMetrics }) => [metric, ...relatedMetrics]);
  const spokenLabel = formatSpokenHour({ hour, verdict }, hourText, metrics);

  return (
    <CardSegment isLast={isLast} inset={isCompact ? SPACING.xs : SPACING.sm}>
      <Touchable aria-label={spokenLabel} onPress={() => onPress(hour.time)}>
        <View style={styles.row}>
          <View style={isCompact ? styles.compactHour : styles.hour}>
            <VerdictBadge color={verdict.color} size={isCompact ? 18 : 22} />
            <Text
              variant={isCompact ? 'small' : 'label'}
              isCentered={isCompact}
              maxFontSizeMultiplier={1.3}
              style={layout.shrink}
            >
              {hourText}
            </Text>
          </View>
          {columns.map(({ metric, relatedMetrics, formatDetail, flex, hasWindArrow }) => {
            const breachColor = findBreachColor(verdict, [metric, ...relatedMetrics]);
            const tokens = breachColor ? VERDICT_TOKENS[breachColor] : undefined;
            return (
              <View
                key={metric}
                style={[
                  styles.cell,
                  { flex, backgroundColor: colors[tokens?.surface ?? 'surface'] },
                ]}
              >
                <View style={styles.mainLine}>
                  {hasWindArrow && (
                    <WindArrow dirDeg={hour.dirDeg} size={12} color={tokens?.text} />
                  )}
                  <Text
                    variant={isCompact ? 'captionStrong' : 'bodyStrong'}
                    color={tokens?.text}
                    isSingleLine
                  >
                    {formatCell(metric, hour[metric])}
                  </Text>
                </View>
                <Text variant="small" color={tokens?.text ?? 'textSubtle'} isSingleLine>
                  {formatDetail(hour, verdict)}
                </Text>
              </View>
            );
          })}
        </View>
        {verdict.breaches.length > 0 && (
          <Text
            variant="small"
            color={VERDICT_TOKENS[verdict.color].text}
            style={[styles.reasons, { marginLeft: isCompact ? COMPACT_HOUR_WIDTH : HOUR_WIDTH }]}
          >
            {capitalizeText(formatReasons(listReasons(verdict.breaches)))}
          </Text>
        )}
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1, minHeight: 48, paddingVertical: 3 },
  header: { paddingTop: SPACING.sm },
  hour: {
    width: HOUR_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.xs,
  },
  compactHour: {
    width: COMPACT_HOUR_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  cell: { alignItems: 'center', paddingVertical: 2, borderRadius: 10 },
  reasons: { paddingLeft: SPACING.xs, paddingBottom: SPACING.xs },
  mainLine: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
});

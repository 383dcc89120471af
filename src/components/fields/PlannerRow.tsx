import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listColors, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import type { Field } from '../../domain/field';
import { getLocalDay } from '../../domain/localTime';
import type { DayPlan } from '../../domain/planner';
import type { TimeRange } from '../../domain/time';
import type { VerdictColor } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import { formatUtcOffset } from '../../i18n/timeFormat';
import type { Translate } from '../../i18n/translate';
import { joinParts } from '../../i18n/valueFormat';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING, VERDICT_TOKENS } from '../../theme/tokens';
import { HourStrip } from '../forecast/HourStrip';
import { CardSegment } from '../ui/CardSegment';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface PlannerEntry {
  field: Field;
  forecast: EvaluatedForecast | null;
  plan: DayPlan | null;
}

interface PlannerRowProps extends PlannerEntry {
  dayRange: TimeRange;
  /** The part of the day that has passed, which is dimmed. */
  pastFraction: number;
  showsZone: boolean;
  isLast: boolean;
  onPress(fieldId: string, time: number): void;
}

function describePlan(
  plan: DayPlan,
  window: string,
  t: Translate,
): { text: string; color: VerdictColor } {
  if (plan.fitsJob === null) return { text: window, color: 'green' };
  if (plan.fitsJob) return { text: t('planner.fits', { window }), color: 'green' };
  return { text: t('planner.tooShort', { window }), color: 'amber' };
}

export const PlannerRow = memo(function PlannerRow({
  field,
  forecast,
  plan,
  dayRange,
  pastFraction,
  showsZone,
  isLast,
  onPress,
}: PlannerRowProps) {
  const { t, formatWindowOfDay } = useI18n();
  const { surface } = useTheme().colors;
  const zoneSuffix = showsZone && forecast && formatUtcOffset(dayRange.start, forecast.zone);
  const { jobHours } = field.conditions;
  const colors = listColors(forecast, dayRange);
  const emptyText = t(
    colors.every((color) => color === 'grey') ? 'verdict.noData' : 'verdict.noWindow',
  );
  const midday = (dayRange.start + dayRange.end) / 2;
  const description =
    plan &&
    forecast &&
    describePlan(
      plan,
      formatWindowOfDay(plan.window, forecast.zone, getLocalDay(midday, forecast.zone)),
      t,
    );

  return (
    <CardSegment isLast={isLast}>
      <Touchable onPress={() => onPress(field.id, midday)} style={styles.row}>
        <View style={[layout.spreadRow, layout.wrap]}>
          <Text variant="bodyStrong" style={layout.shrink}>
            {field.name}
            {jobHours !== undefined && (
              <Text
                variant="small"
                color="textSubtle"
              >{`  ${t('planner.needs', { hours: jobHours })}`}</Text>
            )}
          </Text>
          <Text variant="captionStrong" color={VERDICT_TOKENS[description?.color ?? 'grey'].text}>
            {description ? joinParts(description.text, zoneSuffix) : emptyText}
          </Text>
        </View>
        <View>
          <HourStrip colors={colors} height={22} />
          <View
            style={[styles.past, { width: `${pastFraction * 100}%`, backgroundColor: surface }]}
          />
        </View>
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: 10 },
  past: { position: 'absolute', top: 0, bottom: 0, opacity: 0.65 },
});

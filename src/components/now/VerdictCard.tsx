import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerdictDial } from './VerdictDial';
import {
  findHourAt,
  type EvaluatedForecast,
  type EvaluatedHour,
} from '../../domain/evaluatedForecast';
import { METHODS, type Method } from '../../domain/methods';
import { findBreachColor, type Metric } from '../../domain/verdict';
import { useOutlook } from '../../hooks/useOutlook';
import { useCurrentTime } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { METRIC_QUANTITIES } from '../../i18n/units';
import { useTheme } from '../../theme/ThemeContext';
import { GAP, MIN_TOUCH_SIZE, RADIUS, SPACING, VERDICT_TOKENS } from '../../theme/tokens';
import { ExplanationSheet } from '../forecast/ExplanationSheet';
import { WindArrow } from '../forecast/WindArrow';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function listKeyMetrics({ windMetric, usesSun, usesHeatStress }: Method): Metric[] {
  if (usesSun) return [windMetric, 'gust', 'sunElevationDeg', 'cloudPct'];
  return [windMetric, 'gust', 'deltaT', usesHeatStress ? 'heatIndex' : 'rainMm'];
}

function KeyValues({ hour, verdict, method }: EvaluatedHour & { method: Method }) {
  const { t, formatCell, getUnit } = useI18n();
  const { colors } = useTheme();
  return (
    <View style={styles.values}>
      {listKeyMetrics(method).map((metric) => {
        const isWind = metric === method.windMetric;
        const breachColor = findBreachColor(verdict, isWind ? [metric, 'dirDeg'] : [metric]);
        const tokens = breachColor ? VERDICT_TOKENS[breachColor] : undefined;
        return (
          <View
            key={metric}
            style={[styles.value, { backgroundColor: colors[tokens?.surface ?? 'surface'] }]}
          >
            <Text variant="small" color={tokens?.text ?? 'textSubtle'} isFitted>
              {t(`metrics.${metric}.label`)}
            </Text>
            <View style={styles.figure}>
              {isWind && <WindArrow dirDeg={hour.dirDeg} color={tokens?.text} />}
              <Text
                variant="heading"
                color={tokens?.text}
                isCentered
                maxFontSizeMultiplier={1.3}
                style={layout.shrink}
              >
                {formatCell(metric, hour[metric])}
                <Text variant="small" color={tokens?.text}>
                  {` ${getUnit(METRIC_QUANTITIES[metric])}`}
                </Text>
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** The dial opens the forecast; the reasons and values below it open their explanation. */
export function VerdictCard({
  forecast,
  onPress,
}: {
  forecast: EvaluatedForecast;
  onPress(): void;
}) {
  const { t, formatBreach } = useI18n();
  const now = useCurrentTime();
  const outlook = useOutlook(forecast);
  const [isExplained, setIsExplained] = useState(false);
  const method = METHODS[forecast.rules.methodId];
  const current = findHourAt(forecast, now);
  const reasonLines = current?.verdict.breaches.map(formatBreach) ?? [];
  if (current?.verdict.color === 'green')
    reasonLines.push(t(method.isSpray ? 'now.sprayClear' : 'now.mappingClear'));

  return (
    <Card style={styles.card}>
      <VerdictDial forecast={forecast} now={now} caption={outlook} onPress={onPress} />
      {current && current.verdict.color !== 'grey' ? (
        <Touchable onPress={() => setIsExplained(true)} style={layout.tightStack}>
          <View>
            {reasonLines.map((line) => (
              <Text key={line} variant="label" isCentered>
                {line}
              </Text>
            ))}
          </View>
          <KeyValues {...current} method={method} />
        </Touchable>
      ) : (
        <Text variant="label" color="textSubtle" isCentered style={styles.unavailable}>
          {t(current ? 'verdict.noWindData' : 'now.expired')}
        </Text>
      )}
      {isExplained && (
        <ExplanationSheet forecast={forecast} time={now} onClose={() => setIsExplained(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: GAP,
    paddingBottom: SPACING.sm,
  },
  values: { flexDirection: 'row', gap: 2 },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.md,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  unavailable: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});

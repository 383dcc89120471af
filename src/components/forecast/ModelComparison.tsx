import { View } from 'react-native';

import type { EvaluatedForecast } from '../../domain/evaluatedForecast';
import { listModelVerdicts } from '../../domain/modelAgreement';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { VerdictBadge } from '../ui/VerdictBadge';

/** The hour that starts at `hourStart`, judged with each model's own wind, gust and rain. */
export function ModelComparison({
  forecast,
  hourStart,
}: {
  forecast: EvaluatedForecast;
  hourStart: number;
}) {
  const { t, formatCellWithUnit } = useI18n();
  const verdicts = listModelVerdicts(forecast, hourStart);
  const total = verdicts.filter(({ color }) => color !== 'grey').length;
  const suitable = verdicts.filter(({ color }) => color === 'green').length;
  return (
    <Card style={layout.tightStack}>
      <Text variant="captionStrong" color="textSubtle">
        {total === 0
          ? t('verdict.noWindData')
          : t('explanation.modelsSuitable', { suitable, total })}
      </Text>
      <View style={[layout.spreadRow, layout.wrap]}>
        {verdicts.map(({ modelId, color, windKmh }) => {
          const windText =
            windKmh === null ? t('verdict.noData') : formatCellWithUnit('wind10', windKmh);
          return (
            <View
              key={modelId}
              accessible
              aria-label={`${modelId}, ${t(`verdict.${color}`)}, ${windText}`}
              style={layout.inlineRow}
            >
              <VerdictBadge color={color} size={22} />
              <View>
                <Text variant="label">{modelId}</Text>
                <Text variant="small" color="textSubtle">
                  {windText}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

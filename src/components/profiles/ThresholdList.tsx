import { StyleSheet, View } from 'react-native';

import type { Rules } from '../../domain/rules';
import { listThresholds } from '../../domain/thresholds';
import { useI18n } from '../../i18n/I18nContext';
import { SPACING } from '../../theme/tokens';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { VerdictBadge } from '../ui/VerdictBadge';

/** Every limit in force under `rules`, read from the table that the verdicts use. */
export function ThresholdList({ rules }: { rules: Rules }) {
  const { t, formatThreshold } = useI18n();
  const thresholds = listThresholds(rules);
  const metrics = [...new Set(thresholds.map(({ metric }) => metric))];
  return (
    <RowGroup title={t('profile.limitsFor', { method: t(`methods.${rules.methodId}.name`) })}>
      {metrics.map((metric) => (
        <View key={metric} accessible style={[layout.columns, styles.row]}>
          <Text variant="label" style={layout.fill}>
            {t(`metrics.${metric}.label`)}
          </Text>
          <View style={styles.limits}>
            {thresholds
              .filter((threshold) => threshold.metric === metric)
              .sort((first, second) => first.limit - second.limit)
              .map((threshold) => (
                <View
                  key={threshold.reason + threshold.color + threshold.comparison}
                  style={layout.tightRow}
                >
                  <VerdictBadge color={threshold.color} size={16} />
                  <Text
                    variant="caption"
                    aria-label={`${t(`verdict.${threshold.color}`)} ${formatThreshold(threshold)}`}
                    style={layout.fill}
                  >
                    {formatThreshold(threshold)}
                  </Text>
                </View>
              ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  limits: { flex: 1.3, gap: SPACING.xs },
});

import { View } from 'react-native';

import { createGauge, findThreshold, type Gauge } from '../../domain/explanation';
import { METHODS } from '../../domain/methods';
import type { Rules } from '../../domain/rules';
import type { Breach, Reason } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import type { MessageKey } from '../../i18n/translate';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { GAP, RADIUS, SPACING, VERDICT_TOKENS } from '../../theme/tokens';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { VerdictBadge } from '../ui/VerdictBadge';

const KNOB_SIZE = 16;

/** The usual explanations of these reasons speak of spray, which a mapping flight has none of. */
const MAPPING_EXPLANATIONS: Partial<Record<Reason, MessageKey>> = {
  wind_high: 'explanation.mappingWind',
  gust: 'explanation.mappingWind',
  rain: 'explanation.mappingRain',
  wind_low: 'explanation.ownLimit',
  label_wind: 'explanation.ownLimit',
  label_temperature: 'explanation.ownLimit',
  label_humidity: 'explanation.ownLimit',
};

function getExplanationKey({ reason, metric, color }: Breach, rules: Rules): MessageKey {
  if (reason === 'wind_direction' && metric === 'wind10') return 'explanation.calmDirection';
  if (reason === 'wind_direction' && color === 'amber') return 'explanation.modelDirection';
  const mappingKey = METHODS[rules.methodId].isSpray ? undefined : MAPPING_EXPLANATIONS[reason];
  return mappingKey ?? `reasons.${reason}.why`;
}

function GaugeBar({ bands, position }: Gauge) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.gauge}>
      {bands.map(({ color, size }, index) => (
        <View key={index} style={{ width: `${size * 100}%` }}>
          <View style={[styles.band, { backgroundColor: colors[VERDICT_TOKENS[color].fill] }]} />
        </View>
      ))}
      <View style={[styles.knob, { left: `${position * 100}%` }]} />
    </View>
  );
}

/** One breach: its value, its limit on a gauge, and why it matters. */
export function BreachDetail({ breach, rules }: { breach: Breach; rules: Rules }) {
  const styles = useStyles();
  const { t, formatBreachValue, formatThreshold } = useI18n();
  const threshold = findThreshold(breach, rules);
  const limitText = threshold
    ? `${t(`verdict.${breach.color}`)} ${formatThreshold(threshold)}. `
    : '';
  return (
    <View style={styles.detail}>
      <View style={layout.tightRow}>
        <VerdictBadge color={breach.color} size={20} />
        <View style={[layout.spreadRow, layout.wrap, layout.fill]}>
          <Text variant="bodyStrong">{t(`reasons.${breach.reason}.title`)}</Text>
          <Text variant="bodyStrong" color={VERDICT_TOKENS[breach.color].text}>
            {formatBreachValue(breach)}
          </Text>
        </View>
      </View>
      {threshold && breach.value !== null && (
        <GaugeBar {...createGauge(threshold, breach.value, rules)} />
      )}
      <Text variant="caption" color="textSubtle">
        {limitText + t(getExplanationKey(breach, rules))}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  detail: { gap: SPACING.xs, paddingVertical: GAP },
  gauge: { flexDirection: 'row', alignItems: 'center', height: KNOB_SIZE },
  band: { height: 7, marginHorizontal: 1, borderRadius: RADIUS.full },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));

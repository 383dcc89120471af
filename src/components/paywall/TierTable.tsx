import { View } from 'react-native';

import { TIER_LIMITS, type ProFeature, type Tier } from '../../domain/tiers';
import { useI18n } from '../../i18n/I18nContext';
import type { Translate } from '../../i18n/translate';
import { NO_VALUE } from '../../i18n/valueFormat';
import { createStylesHook } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const FEATURES: ProFeature[] = [
  'forecastDays',
  'mapHours',
  'maxCheckpoints',
  'maxMorningFields',
  'hasWindowAlerts',
  'hasDecisionLog',
];
const TIERS: Tier[] = ['free', 'pro'];
const TIER_COLORS = { free: 'textSubtle', pro: 'accent' } as const;

function formatLimit(feature: ProFeature, tier: Tier, t: Translate): string {
  const limit = TIER_LIMITS[tier][feature];
  if (!limit) return NO_VALUE;
  if (limit === true) return t('common.yes');
  if (feature === 'maxCheckpoints') return String(limit);
  if (feature === 'maxMorningFields') return t('fields.count', { count: limit });
  return t('time.days', { count: feature === 'mapHours' ? limit / 24 : limit });
}

/** The tier table, as users read it. `highlightedFeature` is the limit that led here. */
export function TierTable({ highlightedFeature }: { highlightedFeature: ProFeature | undefined }) {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={layout.fill} />
        {TIERS.map((tier) => (
          <Text key={tier} variant="label" color={TIER_COLORS[tier]} isCentered style={styles.cell}>
            {t(`common.${tier}`)}
          </Text>
        ))}
      </View>
      {FEATURES.map((feature) => {
        const name = t(`paywall.features.${feature}`);
        const spokenLimits = TIERS.map(
          (tier) => `${t(`common.${tier}`)} ${formatLimit(feature, tier, t)}`,
        );
        return (
          <View
            key={feature}
            accessible
            aria-label={[name, ...spokenLimits].join(', ')}
            style={[styles.row, feature === highlightedFeature && styles.highlighted]}
          >
            <Text variant="label" style={layout.fill}>
              {name}
            </Text>
            {TIERS.map((tier) => (
              <View key={tier} style={[layout.center, styles.cell]}>
                {TIER_LIMITS[tier][feature] === true ? (
                  <Icon name="checkmark-circle" color="accent" />
                ) : (
                  <Text
                    variant={tier === 'pro' ? 'label' : 'caption'}
                    color={TIER_COLORS[tier]}
                    isFitted
                  >
                    {formatLimit(feature, tier, t)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        );
      })}
    </RowGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 41,
    marginHorizontal: -SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  highlighted: { backgroundColor: colors.accentSurface },
  cell: { width: 76 },
}));

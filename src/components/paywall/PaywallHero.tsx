import { StyleSheet, View } from 'react-native';

import type { VerdictColor } from '../../domain/verdict';
import { useI18n } from '../../i18n/I18nContext';
import { PALETTES } from '../../theme/palettes';
import { ThemeContext, useTheme } from '../../theme/ThemeContext';
import { THEMES } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { HourStrip } from '../forecast/HourStrip';
import { Text } from '../ui/Text';

/** A decorative pattern, not a forecast. */
const PATTERN = Array.from({ length: 44 }, (_, index): VerdictColor => {
  const level = Math.sin(index * 0.52);
  if (level > 0.25) return 'green';
  return level > -0.6 ? 'amber' : 'red';
});

export function PaywallHero() {
  const { t } = useI18n();
  const backgroundColor = useTheme().name === 'sun' ? PALETTES.sun.accent : PALETTES.light.accent;
  return (
    <View style={[styles.hero, { backgroundColor }]}>
      <ThemeContext value={THEMES.dark}>
        <Text variant="label">Amaina Pro</Text>
        <Text role="heading" variant="display">
          {t('paywall.headline')}
        </Text>
        <View aria-hidden style={styles.pattern}>
          <HourStrip colors={PATTERN} height={32} />
        </View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 20, borderRadius: RADIUS.lg },
  pattern: { marginTop: SPACING.sm },
});

import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { GAP, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, tone = 'amber', action }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { surface, text } = TONES[tone];
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} size={20} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ outline }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.md,
    ...outline,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
}));

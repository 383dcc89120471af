import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { ColorToken } from '../../theme/palettes';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  destructive: 'onRed',
  link: 'accent',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Pick<TouchableProps, 'style' | 'onPress'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={variant === 'link' ? 'label' : 'bodyStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, outline }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSurface, minHeight: 48, ...outline },
  destructive: { backgroundColor: colors.redFill },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
}));

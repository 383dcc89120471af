import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  isFilled?: boolean;
  isBusy?: boolean;
}

export function IconButton({ icon, label, isFilled, isBusy, ...props }: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isFilled ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isFilled && styles.filled, props.disabled && styles.disabled]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    ...elevation,
  },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
}));

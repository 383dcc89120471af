import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../theme/palettes';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import type { TextVariant } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** For text in a table, chart or dial: one line that shrinks to fit, scaled at most to 130%. */
  isFitted?: boolean;
}

const FITTED_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.7,
  maxFontSizeMultiplier: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isFitted,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...(isFitted && FITTED_PROPS)}
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const useStyles = createStylesHook(({ textStyles }) => ({
  ...textStyles,
  centered: { textAlign: 'center' },
}));

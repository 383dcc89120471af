import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../theme/palettes';
import { createStylesHook } from '../../theme/ThemeContext';
import type { TextVariant } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** For text in a table, chart or control: one line, scaled at most to 130%. */
  isSingleLine?: boolean;
  /** A single line whose font shrinks until it fits. Costly to lay out on Android. */
  isFitted?: boolean;
}

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isSingleLine,
  isFitted,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const styles = useStyles();
  return (
    <NativeText
      {...((isSingleLine || isFitted) && SINGLE_LINE_PROPS)}
      adjustsFontSizeToFit={isFitted}
      {...props}
      style={[
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isFitted && styles.fitted,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(({ textStyles }) => ({
  ...textStyles,
  centered: { textAlign: 'center' },
  // With a fixed line height, iOS can find no size that fits and shrinks the text to 4 points.
  fitted: { lineHeight: undefined },
}));

const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

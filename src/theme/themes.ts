import type { TextStyle, ViewStyle } from 'react-native';

import { PALETTES, type Palette, type ThemeName } from './palettes';
import { createTextStyles, type TextVariant } from './typography';
import type { Settings } from '../domain/settings';

export interface Theme {
  name: ThemeName;
  colors: Palette;
  textStyles: Record<TextVariant, TextStyle>;
  /** What separates a card or a floating control from the page. */
  elevation: ViewStyle;
  /** The border of a flat tinted control; only sun mode has one. */
  outline: ViewStyle;
}

const SUN_OUTLINE: ViewStyle = { borderWidth: 2, borderColor: PALETTES.sun.border };

function createTheme(name: ThemeName, elevation: ViewStyle, outline: ViewStyle = {}): Theme {
  const textStyles = createTextStyles(name === 'sun');
  return { name, colors: PALETTES[name], textStyles, elevation, outline };
}

export const THEMES: Record<ThemeName, Theme> = {
  light: createTheme('light', { boxShadow: '0 2px 10px rgba(27, 94, 87, 0.09)' }),
  dark: createTheme('dark', { boxShadow: `0 0 0 1px ${PALETTES.dark.border}` }),
  sun: createTheme('sun', SUN_OUTLINE, SUN_OUTLINE),
};

export function resolveTheme(
  { theme, sunMode }: Pick<Settings, 'theme' | 'sunMode'>,
  isSystemDark: boolean,
): Theme {
  if (sunMode) return THEMES.sun;
  if (theme !== 'auto') return THEMES[theme];
  return isSystemDark ? THEMES.dark : THEMES.light;
}

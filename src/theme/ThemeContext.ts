import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from './palettes';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of the current theme. Each theme's styles are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (theme: Theme) =>
    (stylesByTheme[theme.name] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

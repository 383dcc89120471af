import { useSetting } from '../../hooks/useStores';
import { PALETTES, type Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

/** Satellite imagery is dark in every theme, so shapes on it take the dark theme's bright colors. */
export function useOverlayPalette(): Palette {
  const { colors } = useTheme();
  return useSetting('mapType') === 'satellite' ? PALETTES.dark : colors;
}

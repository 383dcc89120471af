import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getDownwindDeg } from '../../domain/compass';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

interface WindArrowProps {
  dirDeg: number | null;
  size?: number;
  color?: ColorToken;
}

/** Points where the wind goes. */
export const WindArrow = memo(function WindArrow({
  dirDeg,
  size = 13,
  color = 'text',
}: WindArrowProps) {
  const { colors } = useTheme();
  if (dirDeg === null) return null;
  return (
    <Svg width={size} height={size} viewBox="-6 -6 12 12">
      <Path
        d="M0-5.6 3.6 4.6 0 2.4-3.6 4.6Z"
        fill={colors[color]}
        transform={`rotate(${getDownwindDeg(dirDeg)})`}
      />
    </Svg>
  );
});

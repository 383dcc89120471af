import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { VerdictColor } from '../../domain/verdict';
import { useTheme } from '../../theme/ThemeContext';
import { VERDICT_TOKENS } from '../../theme/tokens';

const GLYPH_PATHS: Record<VerdictColor, string> = {
  green: 'M7 12.5 10.5 16 17 8.5',
  amber: 'M12 6.5V13M12 17.4v.1',
  red: 'M8 8l8 8M16 8l-8 8',
  grey: 'M7.5 12h9',
};

/** Decorative: the text or label beside it must name the verdict. */
export const VerdictBadge = memo(function VerdictBadge({
  color,
  size = 24,
}: {
  color: VerdictColor;
  size?: number;
}) {
  const { colors } = useTheme();
  const { fill, onFill } = VERDICT_TOKENS[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={colors[fill]} />
      <Path
        d={GLYPH_PATHS[color]}
        fill="none"
        stroke={colors[onFill]}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

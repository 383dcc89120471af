import Svg, { Path } from 'react-native-svg';

import type { MethodId } from '../../domain/methods';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

const DRONE_PATH =
  'M3 6h8M21 6h8M7 6v5h18V6M12.5 11v3a1.5 1.5 0 0 0 1.5 1.5h4a1.5 1.5 0 0 0 1.5-1.5v-3';

const METHOD_PATHS: Record<MethodId, string> = {
  drone_spray: `${DRONE_PATH}M12 20l-.7 1.6M16 20v1.8M20 20l.7 1.6M9.6 25.4l-.7 1.6M16 25.6v1.8M22.4 25.4l.7 1.6`,
  boom: 'M2 16h28M11 16V9a3 3 0 0 1 3-3h4a3 3 0 0 1 3 3v7M5 20v1.5M12.3 20v1.5M19.7 20v1.5M27 20v1.5M5 25v1M12.3 25v1M19.7 25v1M27 25v1',
  backpack:
    'M7 9h5a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V12a3 3 0 0 1 3-3ZM7.5 9V5.5h4V9M15 23c3 0 4-2 5-5l2.5-7M26 8l1.6-1.2M27 12h2M26 16l1.6 1.2',
  mistblower:
    'M12 7a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 11v10M7.7 13.5l8.6 5M7.7 18.5l8.6-5M24 9l3-2M25.5 16h4M24 23l3 2',
  drone_mapping: `${DRONE_PATH}M11 20h10l5 7H6ZM16 20v7`,
};

export function MethodIcon({ methodId, color }: { methodId: MethodId; color: ColorToken }) {
  return (
    <Svg width={32} height={32} viewBox="0 0 32 32">
      <Path
        d={METHOD_PATHS[methodId]}
        fill="none"
        stroke={useTheme().colors[color]}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

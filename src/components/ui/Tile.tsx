import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { TONES, type Tone } from './tones';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

interface TileProps {
  color: ColorToken;
  size: number;
  children: ReactNode;
}

/** The rounded square at the leading side of a row. */
export function Tile({ color, size, children }: TileProps) {
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <Tile color={TONES[tone].surface} size={42}>
      <Icon name={icon} size={20} color={TONES[tone].text} />
    </Tile>
  );
}

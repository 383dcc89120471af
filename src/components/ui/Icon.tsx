import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
});

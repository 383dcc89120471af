import { View, type DimensionValue } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A block that holds the position of content that is loading. */
export function Skeleton({ height, width = '100%', radius = RADIUS.sm }: SkeletonProps) {
  const backgroundColor = useTheme().colors.surfaceInset;
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../../theme/ThemeContext';

/** Crop rows under a settling breeze, with `icon` in the position of the sun. */
export function Illustration({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentSurface }]}>
      <Svg width={220} height={148} fill="none" strokeLinecap="round">
        <Circle cx={150} cy={50} r={30} fill={colors.surface} />
        <Path
          d="M0 92C40 70 80 74 120 90S190 100 220 86V148H0Z"
          fill={colors.accent}
          opacity={0.25}
        />
        <Path d="M0 112C70 92 150 92 220 110V148H0Z" fill={colors.accent} />
        <Path
          d="M62 108 14 150M86 105 62 150M110 104V150M134 105 158 150M158 108 206 150"
          stroke={colors.accentSurface}
          strokeWidth={3}
          opacity={0.6}
        />
        <Path
          d="M30 42H78a9 9 0 1 0-8-13M42 55H98M54 68H76"
          stroke={colors.accent}
          strokeWidth={3.5}
          opacity={0.7}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: 40, overflow: 'hidden' },
  icon: {
    position: 'absolute',
    left: 120,
    top: 20,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

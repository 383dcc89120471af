import { View } from 'react-native';

import { createStylesHook } from '../../theme/ThemeContext';
import { Text } from '../ui/Text';

interface AxisSegment {
  label: string;
  /** Its part of the axis's width. */
  fraction: number;
}

/** Each label starts at the tick that marks the start of its segment. */
export function TimeAxis({ segments }: { segments: readonly AxisSegment[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis}>
      {segments.map(({ label, fraction }, index) => (
        <View
          key={index}
          testID="axis-segment"
          style={[{ width: `${fraction * 100}%` }, index > 0 && styles.tick]}
        >
          <Text variant="small" color="textSubtle" isFitted>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  axis: { flexDirection: 'row' },
  tick: { paddingLeft: 3, borderLeftWidth: 1, borderLeftColor: colors.greyFill },
}));

import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';

export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const { surface, text } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().colors[surface] }]}>
      <Text variant="captionStrong" color={text} isSingleLine>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.full },
});

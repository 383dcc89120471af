import { View } from 'react-native';

import { createStylesHook } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  stepCount: number;
}

export function ProgressBar({ label, completedCount, stepCount }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[styles.step, stepIndex < completedCount && styles.completed]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  step: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    opacity: 0.18,
  },
  completed: { opacity: 1 },
}));

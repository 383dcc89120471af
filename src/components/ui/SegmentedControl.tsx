import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSubtle'} isFitted>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, outline }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md - 2,
  },
  selected: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    ...outline,
  },
}));

import { FlatList } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ChoiceControlProps, Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

interface ChipBarProps<Value> extends ChoiceControlProps<Value> {
  options: readonly (Option<Value> & { icon?: IconName })[];
}

/** A single choice among chips that scroll from edge to edge of the page. */
export function ChipBar<Value>({ label, options, value, onChange }: ChipBarProps<Value>) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item: option }) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {option.icon && (
              <Icon name={option.icon} size={14} color={isSelected ? 'onAccent' : 'textSubtle'} />
            )}
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors, outline }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    ...outline,
  },
  selected: { backgroundColor: colors.accent },
}));

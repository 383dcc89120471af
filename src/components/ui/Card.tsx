import { View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';
import { createStylesHook } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

const SELECTION_BORDER_WIDTH = 2;

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function SelectableCard({
  isSelected,
  style,
  ...props
}: TouchableProps & { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[styles.card, styles.selectable, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createStylesHook(({ name, colors, elevation, outline }) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    ...elevation,
  },
  selectable: {
    padding: SPACING.md - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: 'transparent',
    ...outline,
  },
  // Every card has an outline in sun mode, so there the selected one needs a second ring.
  selected: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: name === 'sun' ? SELECTION_BORDER_WIDTH : 0,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { createStylesHook } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  inset?: number;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a single card. */
export function CardSegment({ isFirst, isLast, inset = SPACING.md, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { paddingHorizontal: inset },
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, outline: { borderWidth, borderColor } }) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor,
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
  },
  first: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  last: {
    borderBottomWidth: borderWidth,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    paddingBottom: SPACING.xs,
  },
}));

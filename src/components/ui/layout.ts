import { StyleSheet } from 'react-native';

import { GAP, SPACING } from '../../theme/tokens';

/** Arrangements that need no theme value. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', gap: GAP },
  stack: { gap: GAP },
  tightStack: { gap: SPACING.sm },
  page: { flexGrow: 1, gap: GAP, padding: SPACING.md, paddingTop: SPACING.xs },
  pageInset: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm, gap: GAP },
});

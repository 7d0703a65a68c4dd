import { StyleSheet } from 'react-native';

import { spacing } from './tokens';

/** Flexbox arrangements that many components use. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fieldRow: { flexDirection: 'row', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

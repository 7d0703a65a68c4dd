import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';
import { spacing } from '@/shared/theme/tokens';

import { Text } from './Text';

interface StatRowProps {
  stats: { label: string; value: string; icon?: ReactNode; color?: string }[];
}

/** Unboxed totals, side by side. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, icon, color }, statIndex) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, statIndex > 0 && [styles.laterStat, { borderColor: colors.border }]]}
        >
          <View style={styles.value}>
            {icon}
            <Text variant="heading" color={color} isFixedSize numberOfLines={1}>
              {value}
            </Text>
          </View>
          <Text variant="metadata" isMuted isFixedSize>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1 },
  laterStat: { paddingLeft: spacing.lg, borderLeftWidth: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

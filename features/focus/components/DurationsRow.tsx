import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerDurationsSheet } from '@/features/common/components/TimerDurationsSheet';
import { useSettings } from '@/features/common/hooks/useSettings';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { spacing } from '@/shared/theme/tokens';

export function DurationsRow(): ReactElement {
  const { openSheet } = useOverlays();
  const { focusMin, shortBreakMin, longBreakMin, longBreakEvery } = useSettings();
  const columns = [
    { label: 'Focus', value: `${focusMin} min` },
    { label: 'Short break', value: `${shortBreakMin} min` },
    { label: 'Long break', value: `${longBreakMin} min` },
    { label: 'Rounds', value: String(longBreakEvery) },
  ];

  return (
    <Touchable
      aria-label={`Durations: ${columns.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
      onPress={() => openSheet(<TimerDurationsSheet />)}
    >
      <Card style={styles.card}>
        {columns.map(({ label, value }) => (
          <View key={label} style={styles.column}>
            <Text variant="subheading" isFixedSize>
              {value}
            </Text>
            <Text variant="badge" weight="regular" isMuted isFixedSize>
              {label}
            </Text>
          </View>
        ))}
        <Icon name="chevron-right" size={16} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  column: { flexGrow: 1, alignItems: 'center' },
});

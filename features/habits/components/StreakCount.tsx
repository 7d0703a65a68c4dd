import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/hooks/useTheme';

interface StreakCountProps {
  streak: number;
}

export function StreakCount({ streak }: StreakCountProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <FlameIcon streak={streak} size={14} />
      <Text
        variant="metadata"
        weight="bold"
        color={streak > 0 ? colors.warning : colors.textMuted}
        isTabular
      >
        {streak}
      </Text>
    </View>
  );
}

export function FlameIcon({ streak, size }: StreakCountProps & { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12.5 1c.6 4.6 7.5 7.4 7.5 14a8 8 0 0 1-16 0c0-2.8 1.3-4.9 3-6.4.3 1.6 1 2.6 2 3C8.8 7.4 9.8 3.6 12.5 1Z"
        fill={streak > 0 ? colors.priorityMarks.medium : colors.outline}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

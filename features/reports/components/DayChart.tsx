import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatChartLabel } from '@/services/reports/periods';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import { motion, radii, spacing } from '@/shared/theme/tokens';
import type { DayTotal, PeriodUnit } from '@/shared/types/report';
import { formatFullDay, formatMinutes } from '@/shared/utils/format';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 5;

interface DayChartProps {
  unit: PeriodUnit;
  days: DayTotal[];
}

export function DayChart({ unit, days }: DayChartProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const maxMinutes = Math.max(1, ...days.map((day) => day.minutes));
  const description = days
    .filter((day) => day.minutes > 0)
    .map(describeDay)
    .join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Time by day. ${description || 'None'}`}
      style={styles.chart}
    >
      {days.map((day, dayIndex) => (
        // Index keys keep the bars mounted, so they animate to the next period's values.
        <View key={dayIndex} style={styles.slot}>
          <DayBar
            day={day}
            height={Math.max(MIN_BAR_HEIGHT, (day.minutes / maxMinutes) * MAX_BAR_HEIGHT)}
          />
          <Text
            variant="badge"
            color={day.date === today ? colors.accent : colors.textMuted}
            isCentered
            isFixedSize
            style={styles.label}
          >
            {formatChartLabel(unit, day.date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DayBar({ day, height }: { day: DayTotal; height: number }): ReactElement {
  const { colors } = useTheme();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: motion.transitionMs }),
  }));
  return (
    <Animated.View
      style={[styles.bar, day.minutes === 0 && { backgroundColor: colors.border }, heightStyle]}
    >
      {day.workspaces.map(({ id, color, minutes }) => (
        <View key={id} style={{ flex: minutes, backgroundColor: colors.swatches[color] }} />
      ))}
    </Animated.View>
  );
}

function describeDay({ date, workspaces }: DayTotal): string {
  return `${formatFullDay(date)}: ${workspaces.map(({ name, minutes }) => `${name} ${formatMinutes(minutes)}`).join(', ')}`;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: MAX_BAR_HEIGHT + spacing.xxl },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '70%',
    maxWidth: 26,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  label: { width: 36, height: spacing.xxl, paddingTop: 6 },
});

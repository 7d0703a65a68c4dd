import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { describeHabitDay } from '@/features/habits/habit-text';
import type { HabitDetail } from '@/services/habits/habit-view.service';
import { Card } from '@/shared/components/Card';
import { MonthGrid } from '@/shared/components/dates/MonthGrid';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import type { LocalDate } from '@/shared/types/time';
import { formatDate } from '@/shared/utils/dates';

import { DayRing } from './DayRing';
import { HabitCountSheet } from './HabitCountSheet';

interface HabitMonthCardProps {
  habit: HabitDetail;
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
}

export function HabitMonthCard({ habit, month, onMonthChange }: HabitMonthCardProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const { weekStart } = useSettings();
  const today = useToday();

  const renderDay = (date: LocalDate): ReactNode => {
    const day = habit.monthDays.find((candidate) => candidate.date === date);
    return (
      day && (
        <Touchable
          aria-label={describeHabitDay(day)}
          disabled={date > today}
          style={[layout.center, styles.day]}
          onPress={() => openSheet(<HabitCountSheet habit={habit} day={day} />)}
        >
          <DayRing day={day} label={formatDate(date, 'D')} color={colors.swatches[habit.color]} />
        </Touchable>
      )
    );
  };

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        weekStart={weekStart}
        renderDay={renderDay}
        onMonthChange={onMonthChange}
      />
      <Text variant="metadata" weight="regular" isMuted isCentered>
        Tap a day to correct it
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.largeCard },
  // Future days are disabled, but their numbers must stay readable.
  day: { height: sizes.touchTarget, opacity: 1 },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PermissionBanner } from '@/features/common/components/PermissionBanner';
import { TabHeader } from '@/features/common/components/TabHeader';
import { listHabitSummaries } from '@/services/habits/habit-view.service';
import { isGoalMet } from '@/services/habits/streaks';
import { EmptyView } from '@/shared/components/EmptyView';
import { FloatingButton } from '@/shared/components/FloatingButton';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useIsFirstPaint } from '@/shared/hooks/useIsFirstPaint';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { layout } from '@/shared/theme/layout';
import { LIST_BOTTOM_PADDING, spacing } from '@/shared/theme/tokens';
import { formatFullDay } from '@/shared/utils/format';

import { HabitCounterCard } from './components/HabitCounterCard';
import { HabitSheet } from './components/HabitSheet';
import { InactiveHabitSection } from './components/InactiveHabitSection';

const VISIBLE_CARD_COUNT = 7;

export function HabitsScreen(): ReactElement {
  const { openSheet } = useOverlays();
  const today = useToday();
  const habits = useServiceQuery('habitSummaries', listHabitSummaries, today);
  const activeHabits = habits.filter((habit) => !habit.archived);
  const scheduledHabits = activeHabits.filter((habit) => habit.currentDay.isScheduled);
  const mountedHabits = useIsFirstPaint()
    ? scheduledHabits.slice(0, VISIBLE_CARD_COUNT)
    : scheduledHabits;
  const doneCount = scheduledHabits.filter((habit) => isGoalMet(habit.currentDay)).length;
  const openNewHabit = (): void => openSheet(<HabitSheet />);

  return (
    <View style={layout.fill}>
      <TabHeader overline={formatFullDay(today)} title="Habits" />
      <ScrollView contentContainerStyle={styles.content}>
        {scheduledHabits.length > 0 && (
          <View style={layout.row}>
            <Text variant="control" weight="regular" isMuted>
              {doneCount === scheduledHabits.length
                ? 'All done for today'
                : `${doneCount} of ${scheduledHabits.length} done`}
            </Text>
            <ProportionBar fraction={doneCount / scheduledHabits.length} style={layout.fill} />
          </View>
        )}
        {activeHabits.some((habit) => habit.reminderTime !== null) && <PermissionBanner />}
        {activeHabits.length === 0 && (
          <EmptyView
            motif="sprout"
            title="Start small"
            message="A glass of water, ten pages, a walk. Pick one and watch the streak grow."
            action={{ label: 'Add a habit', icon: 'plus', onPress: openNewHabit }}
          />
        )}
        {activeHabits.length > 0 && scheduledHabits.length === 0 && (
          <EmptyView
            isCompact
            motif="cloud"
            title="A day off"
            message="Nothing is scheduled today, and your streaks are safe."
          />
        )}
        {mountedHabits.map((habit) => (
          <HabitCounterCard key={habit.id} habit={habit} />
        ))}
        <InactiveHabitSection
          title="Not today"
          habits={activeHabits.filter((habit) => !habit.currentDay.isScheduled)}
        />
        <InactiveHabitSection title="Archived" habits={habits.filter((habit) => habit.archived)} />
      </ScrollView>
      <FloatingButton label="Add habit" onPress={openNewHabit} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
});

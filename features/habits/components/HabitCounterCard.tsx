import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useSettings } from '@/features/common/hooks/useSettings';
import { describeHabitDay, formatGoal, formatWeekdays } from '@/features/habits/habit-text';
import type { HabitSummary } from '@/services/habits/habit-view.service';
import { adjustTodayCount } from '@/services/habits/habit.service';
import { isGoalMet } from '@/services/habits/streaks';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { motion, radii, sizes, spacing } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/dates';
import { arePropsEqualByValue } from '@/shared/utils/memo';

import { DayRing } from './DayRing';
import { HabitCountSheet } from './HabitCountSheet';
import { StreakCount } from './StreakCount';

interface HabitCounterCardProps {
  habit: HabitSummary;
}

export const HabitCounterCard = memo(function HabitCounterCard({
  habit,
}: HabitCounterCardProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const runMutation = useRunMutation();
  const { weekStart } = useSettings();
  const { id, name, weekdays, currentDay, currentStreak, recentDays } = habit;
  const color = colors.swatches[habit.color];
  const isDone = isGoalMet(currentDay);
  const scheduleText =
    weekdays.length === 7 ? `${formatGoal(habit)} a day` : formatWeekdays(weekdays, weekStart);

  const countScale = useSharedValue(1);
  const countStyle = useAnimatedStyle(() => ({ transform: [{ scale: countScale.get() }] }));
  useAnimatedReaction(
    () => isDone,
    (isNowDone, wasDone) => {
      if (isNowDone && wasDone === false)
        countScale.set(
          withSequence(withTiming(1.4, { duration: 140 }), withSpring(1, motion.spring)),
        );
    },
  );

  const adjustCount = (delta: number): void =>
    runMutation((dependencies) => adjustTodayCount(dependencies, id, delta));
  const openDetail = (): void => navigation.navigate('HabitDetail', { habitId: id });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${name}, streak ${currentStreak}, ${scheduleText}`}
          style={styles.summary}
          onPress={openDetail}
        >
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.details}>
            <StreakCount streak={currentStreak} />
            <Text variant="metadata" isMuted numberOfLines={1} style={layout.shrink}>
              {scheduleText}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="minus"
          label={`Subtract one from ${name}`}
          variant="raised"
          onPress={() => adjustCount(-1)}
        />
        <Touchable
          aria-label={`${name} count: ${currentDay.count} of ${currentDay.goalCount}`}
          style={[layout.center, styles.count]}
          onPress={() => openSheet(<HabitCountSheet habit={habit} day={currentDay} />)}
        >
          <Animated.View style={countStyle}>
            <Text
              variant="subheading"
              color={isDone ? color : undefined}
              isFixedSize
              isTabular
            >{`${currentDay.count}/${currentDay.goalCount}`}</Text>
          </Animated.View>
        </Touchable>
        <IconButton
          icon="plus"
          label={`Add one to ${name}`}
          variant="tinted"
          color={color}
          onPress={() => adjustCount(1)}
        />
      </View>
      <Touchable
        aria-label={`Last seven days of ${name}`}
        accessibilityHint={recentDays.map(describeHabitDay).join('. ')}
        style={styles.strip}
        onPress={openDetail}
      >
        {recentDays.map((day) => (
          <DayRing
            key={day.date}
            day={day}
            label={formatDate(day.date, 'dd').charAt(0)}
            color={color}
          />
        ))}
      </Touchable>
    </Card>
  );
}, arePropsEqualByValue);

const styles = StyleSheet.create({
  card: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: 6,
    borderRadius: radii.largeCard,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xs,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  count: { minWidth: 62, height: sizes.touchTarget, paddingHorizontal: spacing.xs },
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
});

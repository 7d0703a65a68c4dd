import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useSettings } from '@/features/common/hooks/useSettings';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { getHabitDetail } from '@/services/habits/habit-view.service';
import { deleteHabit, editHabit, setHabitArchived } from '@/services/habits/habit.service';
import { TimeRow } from '@/shared/components/dates/TimeRow';
import { IconButton } from '@/shared/components/IconButton';
import { PropertyRow } from '@/shared/components/PropertyRow';
import { RemovalButtons } from '@/shared/components/RemovalButtons';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { StatRow } from '@/shared/components/StatRow';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useCloseWhenDeleted } from '@/shared/hooks/useCloseWhenDeleted';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import type { RootScreenProps } from '@/shared/types/navigation';
import { formatDate, isSameMonth } from '@/shared/utils/dates';
import { formatRate } from '@/shared/utils/format';

import { HabitMonthCard } from './components/HabitMonthCard';
import { HabitSheet } from './components/HabitSheet';
import { FlameIcon } from './components/StreakCount';
import { formatGoal, formatWeekdays } from './habit-text';

export function HabitDetailScreen({
  route,
  navigation,
}: RootScreenProps<'HabitDetail'>): ReactElement | null {
  const { habitId } = route.params;
  const { colors } = useTheme();
  const { openSheet, openDialog } = useOverlays();
  const runMutation = useRunMutation();
  const showUndoToast = useUndoToast();
  const { weekStart } = useSettings();
  const today = useToday();
  const [chosenMonth, setMonth] = useState<string>();
  const month = chosenMonth ?? today;
  const habit = useServiceQuery('habitDetail', getHabitDetail, habitId, month, today);
  useCloseWhenDeleted(habit === null);
  if (habit === null) return null;

  const { name, archived, currentStreak } = habit;
  const daysText = formatWeekdays(habit.weekdays, weekStart);
  const openEditor = (): void => openSheet(<HabitSheet habit={habit} />);

  const toggleArchived = (): void =>
    runMutation((dependencies) => setHabitArchived(dependencies, habitId, !archived), {
      onSuccess: () => {
        navigation.goBack();
        showUndoToast('archive', `${name} ${archived ? 'restored' : 'archived'}`, (dependencies) =>
          setHabitArchived(dependencies, habitId, archived),
        );
      },
    });

  const confirmDeletion = (): void =>
    openDialog({
      title: `Delete ${name}?`,
      message: 'Its history is deleted too. To keep the history, archive the habit.',
      actions: [
        {
          label: 'Delete habit',
          isDestructive: true,
          onPress: () => runMutation((dependencies) => deleteHabit(dependencies, habitId)),
        },
      ],
    });

  return (
    <StackScreen
      headerAction={<IconButton icon="edit-2" label="Edit habit" onPress={openEditor} />}
    >
      <View>
        <Text variant="overline" color={colors.swatches[habit.color]}>
          {archived ? 'Archived' : `${formatGoal(habit)} · ${daysText}`}
        </Text>
        <Text role="heading" variant="display" isFixedSize>
          {name}
        </Text>
      </View>
      <StatRow
        stats={[
          {
            label: 'Current streak',
            value: String(currentStreak),
            icon: <FlameIcon streak={currentStreak} size={18} />,
            color: currentStreak > 0 ? colors.warning : undefined,
          },
          { label: 'Best streak', value: String(habit.bestStreak) },
          {
            label: isSameMonth(month, today) ? 'This month' : formatDate(month, 'MMMM'),
            value: formatRate(habit.monthCompletionRate),
          },
        ]}
      />
      <HabitMonthCard habit={habit} month={month} onMonthChange={setMonth} />
      <Section title="Schedule">
        <RowGroup>
          <PropertyRow
            icon="target"
            label="Daily goal"
            value={formatGoal(habit)}
            onPress={openEditor}
          />
          <PropertyRow icon="repeat" label="Days" value={daysText} onPress={openEditor} />
          <TimeRow
            icon="bell"
            label="Reminder"
            time={habit.reminderTime}
            onChange={(reminderTime) =>
              runMutation((dependencies) =>
                editHabit(dependencies, habitId, { ...habit, reminderTime }),
              )
            }
          />
        </RowGroup>
      </Section>
      <RemovalButtons
        isArchived={archived}
        onToggleArchived={toggleArchived}
        onDelete={confirmDeletion}
      />
    </StackScreen>
  );
}

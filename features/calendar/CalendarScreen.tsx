import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/features/common/components/TabHeader';
import { useSettings } from '@/features/common/hooks/useSettings';
import { QuickAddSheet } from '@/features/quick-add/QuickAddSheet';
import { GroupHeading } from '@/features/tasks/components/list/GroupHeading';
import { TaskList } from '@/features/tasks/components/list/TaskList';
import { WorkspaceSwitcher } from '@/features/workspaces/components/WorkspaceSwitcher';
import { getDayAgenda } from '@/services/calendar/calendar.service';
import { EmptyView } from '@/shared/components/EmptyView';
import { IconButton } from '@/shared/components/IconButton';
import { TextButton } from '@/shared/components/TextButton';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { usePageLimit } from '@/shared/hooks/usePageLimit';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { TaskSummary } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import { getDateDifference, getMonthBounds, isSameMonth } from '@/shared/utils/dates';
import { formatFullDay } from '@/shared/utils/format';

import { MonthCard } from './components/MonthCard';

const RELATIVE_MONTH_NAMES: Record<number, string> = {
  [-1]: 'Last month',
  0: 'This month',
  1: 'Next month',
};

export function CalendarScreen(): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const { selectedWorkspaceId: workspaceId } = useSettings();
  const today = useToday();
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? today;
  const selectDate = (nextDate: LocalDate): void =>
    setChosenDate(nextDate === today ? null : nextDate);

  const listKey = `${date}:${workspaceId}`;
  const { limit, loadNextPage } = usePageLimit(listKey);
  const agenda = useServiceQuery('dayAgenda', getDayAgenda, workspaceId, date, limit);

  const isTaskListed = (task: TaskSummary): boolean =>
    task.dueDate === date &&
    (workspaceId ?? task.workspaceId) === task.workspaceId &&
    agenda.openCount < limit;
  const openQuickAddSheet = (): void =>
    openSheet(<QuickAddSheet selectedDate={date} isTaskListed={isTaskListed} />);

  return (
    <View style={layout.fill}>
      <TabHeader overline={formatMonthOffset(today, date)} title="Calendar">
        <WorkspaceSwitcher />
      </TabHeader>
      <TaskList
        listKey={listKey}
        groups={agenda.groups}
        isDateImplied
        header={
          <View>
            <MonthCard
              selectedDate={date}
              onSelectDate={selectDate}
              onMonthChange={(month) => selectDate(isSameMonth(month, today) ? today : month)}
            />
            <GroupHeading
              title={formatFullDay(date)}
              count={agenda.openCount}
              action={
                <View style={styles.actions}>
                  {date !== today && (
                    <TextButton
                      label="Today"
                      accessibilityLabel="Go to today"
                      onPress={() => selectDate(today)}
                    />
                  )}
                  {agenda.groups.length > 0 && (
                    <IconButton
                      icon="plus"
                      label="Add task"
                      variant="tinted"
                      color={colors.accent}
                      size={32}
                      onPress={openQuickAddSheet}
                    />
                  )}
                </View>
              }
            />
          </View>
        }
        emptyView={
          <EmptyView
            isCompact
            motif="calendar"
            title="Nothing due"
            message="Tasks due on this day appear here."
            action={{ label: 'Add task', icon: 'plus', onPress: openQuickAddSheet }}
          />
        }
        onEndReached={loadNextPage}
      />
    </View>
  );
}

function formatMonthOffset(today: LocalDate, date: LocalDate): string {
  const offset = getDateDifference(
    getMonthBounds(today).startDate,
    getMonthBounds(date).startDate,
    'month',
  );
  return (
    RELATIVE_MONTH_NAMES[offset] ?? (offset > 0 ? `In ${offset} months` : `${-offset} months ago`)
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});

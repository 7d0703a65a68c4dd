import { useState, type ReactElement } from 'react';

import { useTimer } from '@/features/common/hooks/useTimer';
import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { getUnloggedMinutes } from '@/services/focus/timer-view.service';
import { setTimerTask } from '@/services/focus/timer.service';
import { searchOpenTasks } from '@/services/search/search.service';
import { EmptyView } from '@/shared/components/EmptyView';
import { OptionRow } from '@/shared/components/OptionRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { TextField } from '@/shared/components/TextField';
import { useToday } from '@/shared/hooks/useClock';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useSheet } from '@/shared/hooks/useOverlays';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatDay } from '@/shared/utils/format';

const MAX_RESULT_COUNT = 20;

export function TimerTaskSheet(): ReactElement {
  const { colors } = useTheme();
  const dependencies = useDependencies();
  const { closeSheet } = useSheet();
  const today = useToday();
  const { timer } = useTimer();
  const { runTimerWrite, requestFocusOnTask } = useTimerActions();
  const [text, setText] = useState('');
  const tasks = useServiceQuery('openTaskSearch', searchOpenTasks, text, MAX_RESULT_COUNT);

  const selectTask = (taskId: string | null): void => {
    closeSheet();
    // Minutes already spent on one task must not move to another without the user's consent.
    const hasTimeOnTask =
      timer.taskId !== null && getUnloggedMinutes(dependencies, timer.taskId) > 0;
    if (hasTimeOnTask && taskId !== null && taskId !== timer.taskId) requestFocusOnTask(taskId);
    else runTimerWrite(() => setTimerTask(dependencies, taskId));
  };

  return (
    <Sheet
      title="Focus on"
      headerAction={
        timer.taskId !== null &&
        timer.status === 'idle' && <TextButton label="No task" onPress={() => selectTask(null)} />
      }
    >
      <TextField
        label="Search tasks"
        isLabelHidden
        placeholder="Search by title or key"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      {tasks.length === 0 ? (
        <EmptyView
          isCompact
          motif="lens"
          title="No open tasks found"
          message={
            text ? 'Try another word or a key.' : 'Add a task on the Tasks tab to log time to it.'
          }
        />
      ) : (
        <RowGroup>
          {tasks.map(({ id, key, title, dueDate, workspaceColor }) => (
            <OptionRow
              key={id}
              icon="target"
              label={title}
              description={dueDate ? `${key} · ${formatDay(dueDate, today)}` : key}
              color={colors.swatches[workspaceColor]}
              isSelected={id === timer.taskId}
              onPress={() => selectTask(id)}
            />
          ))}
        </RowGroup>
      )}
      {tasks.length === MAX_RESULT_COUNT && (
        <Text variant="metadata" isMuted isCentered>
          Search to find other tasks.
        </Text>
      )}
    </Sheet>
  );
}

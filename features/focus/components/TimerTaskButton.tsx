import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MetadataLine } from '@/features/tasks/components/MetadataLine';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { TaskSummary } from '@/shared/types/task';
import { formatMinutes } from '@/shared/utils/format';

import { TimerTaskSheet } from './TimerTaskSheet';

interface TimerTaskButtonProps {
  task: TaskSummary | null;
}

export function TimerTaskButton({ task }: TimerTaskButtonProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();

  return (
    <Touchable
      aria-label={`Task: ${task?.title ?? 'None'}`}
      style={[layout.row, styles.button, { borderColor: applyOpacity(colors.outline, 0.25) }]}
      onPress={() => openSheet(<TimerTaskSheet />)}
    >
      <View style={layout.fill}>
        <Text variant="rowTitle" numberOfLines={2}>
          {task?.title ?? 'Choose a task'}
        </Text>
        {task ? (
          <MetadataLine
            keyedTask={task}
            items={[
              { icon: 'clock', text: `${formatMinutes(task.loggedMinutes)} logged` },
              ...(task.status === 'done' ? [{ icon: 'check', text: 'Done' } as const] : []),
            ]}
          />
        ) : (
          <Text variant="metadata" isMuted>
            Time is logged only to a task
          </Text>
        )}
      </View>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingTop: spacing.sm, paddingBottom: spacing.md, borderBottomWidth: 1 },
});

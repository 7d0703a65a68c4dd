import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { TimeLogSheet } from '@/features/tasks/components/sheets/TimeLogSheet';
import type { TaskDetail } from '@/services/tasks/task-detail.service';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { layout } from '@/shared/theme/layout';
import { formatCount, formatMinutes } from '@/shared/utils/format';

interface TaskFooterProps {
  task: TaskDetail;
}

export function TaskFooter({ task }: TaskFooterProps): ReactElement {
  const { openSheet } = useOverlays();
  const { requestFocusOnTask } = useTimerActions();
  return (
    <>
      <View accessible style={layout.fill}>
        <Text variant="heading" isFixedSize numberOfLines={1} adjustsFontSizeToFit>
          {formatMinutes(task.loggedMinutes)}
        </Text>
        <Text variant="metadata" weight="regular" isMuted isFixedSize numberOfLines={1}>
          {formatCount(task.timeLogs.length, 'entry', 'entries')}
        </Text>
      </View>
      <Button
        label="Log time"
        icon="plus"
        variant="outlined"
        isCompact
        onPress={() => openSheet(<TimeLogSheet taskId={task.id} />)}
      />
      <Button label="Focus" icon="play" isCompact onPress={() => requestFocusOnTask(task.id)} />
    </>
  );
}

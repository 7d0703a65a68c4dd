import type { ReactElement } from 'react';

import { TimeLogSheet } from '@/features/tasks/components/sheets/TimeLogSheet';
import type { TaskDetail } from '@/services/tasks/task-detail.service';
import { ExpandableRowGroup } from '@/shared/components/ExpandableRowGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { formatDay, formatMinutes } from '@/shared/utils/format';

interface TimeLogSectionProps {
  task: TaskDetail;
}

export function TimeLogSection({ task }: TimeLogSectionProps): ReactElement {
  const { openSheet } = useOverlays();
  const today = useToday();

  return (
    <Section
      title="Time entries"
      accessory={
        <Text variant="metadata" isMuted>{`${formatMinutes(task.loggedMinutes)} in total`}</Text>
      }
    >
      <ExpandableRowGroup
        items={task.timeLogs}
        renderRow={(timeLog) => (
          <ListRow
            key={timeLog.id}
            icon={timeLog.source === 'focus' ? 'target' : 'clock'}
            label={formatDay(timeLog.date, today)}
            description={timeLog.note ?? undefined}
            value={formatMinutes(timeLog.minutes)}
            onPress={() => openSheet(<TimeLogSheet taskId={task.id} timeLog={timeLog} />)}
          />
        )}
      />
    </Section>
  );
}

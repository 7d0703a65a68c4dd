import type { ReactElement } from 'react';

import { DateSheet } from '@/features/common/components/DateSheet';
import { useReschedule } from '@/features/tasks/hooks/useReschedule';
import { rescheduleCarriedOverTasks } from '@/services/tasks/reschedule.service';
import { TextButton } from '@/shared/components/TextButton';
import { useOverlays } from '@/shared/hooks/useOverlays';
import type { LocalDate } from '@/shared/types/time';

interface RescheduleButtonProps {
  workspaceId: string | null;
}

/** Moves every carried-over task of the workspace, including those not yet loaded. */
export function RescheduleButton({ workspaceId }: RescheduleButtonProps): ReactElement {
  const { openSheet } = useOverlays();
  const runRescheduling = useReschedule();
  const moveTasks = (date: LocalDate): void =>
    runRescheduling((dependencies) => rescheduleCarriedOverTasks(dependencies, workspaceId, date));

  return (
    <TextButton
      label="Reschedule"
      onPress={() =>
        openSheet(
          <DateSheet title="Reschedule" hasPresets selectedDate={null} onSelect={moveTasks} />,
        )
      }
    />
  );
}

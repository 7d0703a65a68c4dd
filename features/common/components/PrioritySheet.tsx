import type { ReactElement } from 'react';

import { PRIORITY_NAMES } from '@/features/common/task-labels';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { useTheme } from '@/shared/hooks/useTheme';
import { PRIORITIES, type Priority } from '@/shared/types/task';

interface PrioritySheetProps {
  selectedPriority: Priority | undefined;
  onSelect: (priority: Priority) => void;
}

export function PrioritySheet({ selectedPriority, onSelect }: PrioritySheetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <OptionSheet
      title="Priority"
      options={PRIORITIES.map((priority) => ({
        value: priority,
        label: PRIORITY_NAMES[priority],
        icon: 'flag',
        color: colors.priorityText[priority],
      }))}
      selectedValue={selectedPriority}
      onSelect={onSelect}
    />
  );
}

import type { ReactElement } from 'react';

import { PRIORITY_NAMES } from '@/features/common/task-labels';
import { OptionSheet, type SheetOption } from '@/shared/components/overlays/OptionSheet';
import { useTheme } from '@/shared/hooks/useTheme';
import { PRIORITIES, type Priority } from '@/shared/types/task';

interface PrioritySheetProps {
  selectedPriority: Priority | undefined;
  onSelect: (priority: Priority) => void;
}

export function PrioritySheet({ selectedPriority, onSelect }: PrioritySheetProps): ReactElement {
  const options = usePriorityOptions();
  return (
    <OptionSheet
      title="Priority"
      options={options}
      selectedValue={selectedPriority}
      onSelect={onSelect}
    />
  );
}

export function usePriorityOptions(): SheetOption<Priority>[] {
  const { colors } = useTheme();
  return PRIORITIES.map((priority) => ({
    value: priority,
    label: PRIORITY_NAMES[priority],
    icon: 'flag',
    color: colors.priorityText[priority],
  }));
}

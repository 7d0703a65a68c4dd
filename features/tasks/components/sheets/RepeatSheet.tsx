import type { ReactElement } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { formatRepeat, FREQUENCY_NAMES } from '@/features/common/task-labels';
import { setTaskRepeat } from '@/services/tasks/task-schedule.service';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { REPEAT_FREQUENCIES, type RepeatFrequency, type TaskSummary } from '@/shared/types/task';
import { formatDate } from '@/shared/utils/dates';

import { CustomRepeatSheet } from './CustomRepeatSheet';

type RepeatChoice = RepeatFrequency | 'never' | 'custom';

/** Format templates for the series' start date. */
const DESCRIPTION_TEMPLATES: Record<RepeatFrequency, string> = {
  daily: '[Every day]',
  weekdays: '[Monday to Friday]',
  weekly: '[Every] dddd',
  monthly: '[On day] D [of each month]',
  yearly: '[Every] D MMMM',
};

interface RepeatSheetProps {
  task: TaskSummary;
}

export function RepeatSheet({ task }: RepeatSheetProps): ReactElement {
  const { openSheet } = useOverlays();
  const runMutation = useRunMutation();
  const today = useToday();
  const { repeat } = task;
  const isCustom = repeat !== null && repeat.interval > 1;
  const selectedChoice = isCustom ? 'custom' : (repeat?.freq ?? 'never');

  const selectChoice = (choice: RepeatChoice): void => {
    if (choice === 'custom') return openSheet(<CustomRepeatSheet task={task} />);
    const pattern = choice === 'never' ? null : { freq: choice, interval: 1 };
    runMutation((dependencies) => setTaskRepeat(dependencies, task.id, pattern));
  };

  const describeFrequency = (freq: RepeatFrequency): string => {
    const startDate =
      repeat && freq === selectedChoice ? repeat.startDate : (task.dueDate ?? today);
    return formatDate(startDate, DESCRIPTION_TEMPLATES[freq]);
  };

  return (
    <OptionSheet<RepeatChoice>
      title="Repeat"
      options={[
        { value: 'never', label: 'Never' },
        ...REPEAT_FREQUENCIES.map((freq) => ({
          value: freq,
          label: FREQUENCY_NAMES[freq],
          description: describeFrequency(freq),
        })),
        {
          value: 'custom',
          label: 'Custom',
          description: isCustom
            ? formatRepeat(repeat, repeat.startDate)
            : 'Every few days, weeks, months or years',
        },
      ]}
      selectedValue={selectedChoice}
      onSelect={selectChoice}
    />
  );
}

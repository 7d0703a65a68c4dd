import type { ReactElement } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { setTaskRepeat } from '@/services/tasks/task-schedule.service';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TextField } from '@/shared/components/TextField';
import type { TaskSummary } from '@/shared/types/task';
import { parseWholeNumber } from '@/shared/utils/numbers';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
const UNIT_NAMES = { daily: 'Days', weekly: 'Weeks', monthly: 'Months', yearly: 'Years' };

interface CustomRepeatSheetProps {
  task: TaskSummary;
}

export function CustomRepeatSheet({ task: { id, repeat } }: CustomRepeatSheetProps): ReactElement {
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    freq: FREQUENCIES.find((freq) => freq === repeat?.freq) ?? 'weekly',
    interval: String(Math.max(repeat?.interval ?? 0, 2)),
  });

  const saveRule = (): void =>
    submitForm((dependencies) =>
      setTaskRepeat(dependencies, id, {
        freq: values.freq,
        interval: parseWholeNumber(values.interval),
      }),
    );

  return (
    <Sheet title="Custom repeat" hasUnsavedChanges={isDirty}>
      <TextField
        label="Repeat every"
        keyboardType="number-pad"
        selectTextOnFocus
        value={values.interval}
        error={errors.interval}
        onChangeText={(interval) => setValues({ interval })}
      />
      <SegmentedControl
        label="Unit"
        values={FREQUENCIES}
        valueLabels={UNIT_NAMES}
        selectedValue={values.freq}
        onSelect={(freq) => setValues({ freq })}
      />
      <Button label="Save" onPress={saveRule} />
    </Sheet>
  );
}

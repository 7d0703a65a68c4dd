import type { ReactElement } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { setHabitCount } from '@/services/habits/habit.service';
import { isGoalMet } from '@/services/habits/streaks';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { TextButton } from '@/shared/components/TextButton';
import { TextField } from '@/shared/components/TextField';
import { useToday } from '@/shared/hooks/useClock';
import type { Habit, HabitDay } from '@/shared/types/habit';
import { formatDay } from '@/shared/utils/format';
import { parseWholeNumber } from '@/shared/utils/numbers';

interface HabitCountSheetProps {
  habit: Habit;
  day: HabitDay;
}

export function HabitCountSheet({ habit, day }: HabitCountSheetProps): ReactElement {
  const today = useToday();
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    count: String(day.count),
  });
  const saveCount = (count: number): void =>
    submitForm((dependencies) => setHabitCount(dependencies, habit.id, { date: day.date, count }));
  const saveTypedCount = (): void => saveCount(parseWholeNumber(values.count));

  return (
    <Sheet
      title={formatDay(day.date, today)}
      headerAction={
        !isGoalMet(day) && (
          <TextButton icon="check" label="Goal met" onPress={() => saveCount(day.goalCount)} />
        )
      }
      hasUnsavedChanges={isDirty}
    >
      <TextField
        label="Count"
        hint={`${habit.name}: the goal is ${[day.goalCount, habit.unit].filter(Boolean).join(' ')}.`}
        autoFocus
        selectTextOnFocus
        keyboardType="number-pad"
        value={values.count}
        error={errors.count}
        onChangeText={(count) => setValues({ count })}
        onSubmitEditing={saveTypedCount}
      />
      <Button label="Save" onPress={saveTypedCount} />
    </Sheet>
  );
}

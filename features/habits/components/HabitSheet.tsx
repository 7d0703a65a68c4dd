import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { listHabitSummaries } from '@/services/habits/habit-view.service';
import { addHabit, editHabit } from '@/services/habits/habit.service';
import { suggestSwatch } from '@/services/workspaces/suggestions';
import { Button } from '@/shared/components/Button';
import { TimeRow } from '@/shared/components/dates/TimeRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { RowGroup } from '@/shared/components/RowGroup';
import { SwatchPicker } from '@/shared/components/SwatchPicker';
import { TextField } from '@/shared/components/TextField';
import { useToday } from '@/shared/hooks/useClock';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { layout } from '@/shared/theme/layout';
import type { Habit } from '@/shared/types/habit';
import { getOrderedWeekdays } from '@/shared/utils/dates';
import { parseWholeNumber } from '@/shared/utils/numbers';

import { WeekdayPicker } from './WeekdayPicker';

interface HabitSheetProps {
  /** The habit to edit. Without it, the sheet creates one. */
  habit?: Habit;
}

export function HabitSheet({ habit }: HabitSheetProps): ReactElement {
  const today = useToday();
  const habits = useServiceQuery('habitSummaries', listHabitSummaries, today);
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    name: habit?.name ?? '',
    goalCount: String(habit?.goalCount ?? 1),
    unit: habit?.unit ?? '',
    weekdays: habit?.weekdays ?? getOrderedWeekdays(0),
    reminderTime: habit?.reminderTime ?? null,
    color: habit?.color ?? suggestSwatch(habits),
  });

  const submitHabit = (): void => {
    const input = { ...values, goalCount: parseWholeNumber(values.goalCount) };
    submitForm<unknown>((dependencies) =>
      habit ? editHabit(dependencies, habit.id, input) : addHabit(dependencies, input),
    );
  };

  return (
    <Sheet title={habit ? 'Edit habit' : 'New habit'} hasUnsavedChanges={isDirty}>
      <TextField
        label="Name"
        placeholder="e.g. Drink water"
        autoFocus={!habit}
        returnKeyType="done"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <View style={layout.fieldRow}>
        <View style={layout.fill}>
          <TextField
            label="Daily goal"
            keyboardType="number-pad"
            selectTextOnFocus
            value={values.goalCount}
            error={errors.goalCount}
            onChangeText={(goalCount) => setValues({ goalCount })}
          />
        </View>
        <View style={layout.fill}>
          <TextField
            label="Unit (optional)"
            placeholder="e.g. glasses"
            autoCapitalize="none"
            returnKeyType="done"
            value={values.unit}
            error={errors.unit}
            onChangeText={(unit) => setValues({ unit })}
          />
        </View>
      </View>
      <WeekdayPicker
        weekdays={values.weekdays}
        hint={habit && 'A new goal or new days apply from today.'}
        error={errors.weekdays}
        onChange={(weekdays) => setValues({ weekdays })}
      />
      <RowGroup>
        <TimeRow
          icon="bell"
          label="Reminder"
          time={values.reminderTime}
          onChange={(reminderTime) => setValues({ reminderTime })}
        />
      </RowGroup>
      <SwatchPicker selectedId={values.color} onSelect={(color) => setValues({ color })} />
      <Button label="Save" onPress={submitHabit} />
    </Sheet>
  );
}

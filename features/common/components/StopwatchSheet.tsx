import type { ReactElement } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { announceEndedSessions } from '@/features/common/session-toast';
import { stopStopwatch } from '@/services/focus/timer.service';
import { parseMinutes } from '@/services/tasks/duration';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { Text } from '@/shared/components/Text';
import { formatMinutes } from '@/shared/utils/format';

import { DurationField } from './DurationField';

interface StopwatchSheetProps {
  elapsedMinutes: number;
  onStopped?: () => void;
}

/** Confirms or corrects the minutes of a stopwatch that ran for an unusually long time. */
export function StopwatchSheet({ elapsedMinutes, onStopped }: StopwatchSheetProps): ReactElement {
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    minutes: formatMinutes(elapsedMinutes),
  });

  const logTime = (): void =>
    submitForm(
      (dependencies) => stopStopwatch(dependencies, { minutes: parseMinutes(values.minutes) }),
      (endedSessions) => {
        announceEndedSessions(endedSessions);
        onStopped?.();
      },
    );

  return (
    <Sheet title="Is that right?" hasUnsavedChanges={isDirty}>
      <Text
        isMuted
      >{`The stopwatch shows ${formatMinutes(elapsedMinutes)}. Correct it if you stopped working earlier.`}</Text>
      <DurationField
        value={values.minutes}
        error={errors.minutes ?? errors.taskId}
        onChangeText={(minutes) => setValues({ minutes })}
        onSubmitEditing={logTime}
      />
      <Button label="Log time" onPress={logTime} />
    </Sheet>
  );
}

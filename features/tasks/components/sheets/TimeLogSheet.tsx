import type { ReactElement } from 'react';

import { DateSheet } from '@/features/common/components/DateSheet';
import { DurationField } from '@/features/common/components/DurationField';
import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { parseMinutes } from '@/services/tasks/duration';
import { createTimeLog, deleteTimeLog, editTimeLog } from '@/services/tasks/time-log.service';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { PropertyRow } from '@/shared/components/PropertyRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { TextField } from '@/shared/components/TextField';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import type { TimeLog } from '@/shared/types/task';
import { formatDay, formatMinutes } from '@/shared/utils/format';

interface TimeLogSheetProps {
  taskId: string;
  /** The entry to edit. Without it, the sheet adds one. */
  timeLog?: TimeLog;
}

export function TimeLogSheet({ taskId, timeLog }: TimeLogSheetProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet, openDialog } = useOverlays();
  const today = useToday();
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    minutes: timeLog ? formatMinutes(timeLog.minutes) : '',
    date: timeLog?.date ?? today,
    note: timeLog?.note ?? '',
  });

  const saveEntry = (): void => {
    const input = { ...values, minutes: parseMinutes(values.minutes) };
    if (timeLog) return submitForm((dependencies) => editTimeLog(dependencies, timeLog.id, input));
    submitForm(
      (dependencies) => createTimeLog(dependencies, taskId, input),
      ({ minutes }) =>
        showToastMessage({ icon: 'clock', message: `${formatMinutes(minutes)} logged` }),
    );
  };

  const confirmDeletion = ({ id, minutes }: TimeLog): void =>
    openDialog({
      title: 'Delete this entry?',
      message: `This deletes ${formatMinutes(minutes)} of logged time.`,
      actions: [
        {
          label: 'Delete',
          isDestructive: true,
          onPress: () => submitForm((dependencies) => deleteTimeLog(dependencies, id)),
        },
      ],
    });

  return (
    <Sheet
      title={timeLog ? 'Edit time' : 'Log time'}
      headerAction={
        timeLog && (
          <IconButton
            icon="trash-2"
            label="Delete entry"
            variant="tinted"
            color={colors.danger}
            onPress={() => confirmDeletion(timeLog)}
          />
        )
      }
      hasUnsavedChanges={isDirty}
    >
      <DurationField
        autoFocus={!timeLog}
        value={values.minutes}
        error={errors.minutes}
        onChangeText={(minutes) => setValues({ minutes })}
        onSubmitEditing={saveEntry}
      />
      <RowGroup>
        <PropertyRow
          icon="calendar"
          label="Date"
          value={formatDay(values.date, today)}
          onPress={() =>
            openSheet(
              <DateSheet
                title="Date worked"
                selectedDate={values.date}
                onSelect={(date) => setValues({ date })}
              />,
            )
          }
        />
      </RowGroup>
      <TextField
        label="Note"
        placeholder="Optional, shown on the timesheet"
        multiline
        value={values.note}
        error={errors.note}
        onChangeText={(note) => setValues({ note })}
      />
      <Button label="Save" onPress={saveEntry} />
    </Sheet>
  );
}

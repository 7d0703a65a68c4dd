import { useState, type ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { TimeRow } from '@/shared/components/dates/TimeRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useToday } from '@/shared/hooks/useClock';
import { useSheet } from '@/shared/hooks/useOverlays';
import type { DueDateTime } from '@/shared/types/task';
import type { LocalDate, LocalTime } from '@/shared/types/time';

import { DatePicker } from './DatePicker';
import { DatePresets } from './DatePresets';

interface DueSheetProps {
  initialDue: DueDateTime;
  /** Adds a note that removing the date ends the series. */
  isRepeating: boolean;
  onChange: (due: DueDateTime) => void;
}

/** Every tap saves. Choosing a date closes the sheet; choosing a time leaves it open. */
export function DueSheet({ initialDue, isRepeating, onChange }: DueSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const today = useToday();
  const [{ dueDate, dueTime }, setDue] = useState(initialDue);

  const selectDate = (date: LocalDate | null): void => {
    closeSheet();
    onChange({ dueDate: date, dueTime: date === null ? null : dueTime });
  };

  const selectTime = (time: LocalTime | null): void => {
    const due = { dueDate: dueDate ?? today, dueTime: time };
    setDue(due);
    onChange(due);
  };

  return (
    <Sheet
      title="Due"
      headerAction={<TextButton label="Done" onPress={closeSheet} />}
      hasDraggableContent
    >
      <DatePresets selectedDate={dueDate} onSelect={selectDate} />
      <DatePicker selectedDate={dueDate} onSelect={selectDate} />
      <RowGroup>
        <TimeRow icon="clock" label="Time" time={dueTime} onChange={selectTime} />
      </RowGroup>
      <Button
        label="No date"
        icon="x-circle"
        variant="outlined"
        isCompact
        onPress={() => selectDate(null)}
      />
      {isRepeating && (
        <Text variant="metadata" weight="regular" isMuted isCentered>
          A new date restarts the repeat. No date ends it.
        </Text>
      )}
    </Sheet>
  );
}

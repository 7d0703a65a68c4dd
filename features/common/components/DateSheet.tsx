import type { ReactElement } from 'react';

import { Sheet } from '@/shared/components/overlays/Sheet';
import { useSheet } from '@/shared/hooks/useOverlays';
import type { LocalDate } from '@/shared/types/time';

import { DatePicker, type DatePickerProps } from './DatePicker';
import { DatePresets } from './DatePresets';

interface DateSheetProps extends DatePickerProps {
  title: string;
  hasPresets?: boolean;
}

/** Picks one day and closes. */
export function DateSheet({
  title,
  hasPresets,
  selectedDate,
  onSelect,
}: DateSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const selectDate = (date: LocalDate): void => {
    closeSheet();
    onSelect(date);
  };

  return (
    <Sheet title={title} hasDraggableContent>
      {hasPresets && <DatePresets selectedDate={selectedDate} onSelect={selectDate} />}
      <DatePicker selectedDate={selectedDate} onSelect={selectDate} />
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';

import { useSettings } from '@/features/common/hooks/useSettings';
import { DayCell } from '@/shared/components/dates/DayCell';
import { MonthGrid } from '@/shared/components/dates/MonthGrid';
import { useToday } from '@/shared/hooks/useClock';
import type { LocalDate } from '@/shared/types/time';

export interface DatePickerProps {
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

export function DatePicker({ selectedDate, onSelect }: DatePickerProps): ReactElement {
  const today = useToday();
  const { weekStart } = useSettings();
  const [month, setMonth] = useState(selectedDate ?? today);

  return (
    <MonthGrid
      month={month}
      weekStart={weekStart}
      renderDay={(date) => (
        <DayCell date={date} isSelected={date === selectedDate} onSelect={onSelect} />
      )}
      onMonthChange={setMonth}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { Pill } from '@/shared/components/Pill';
import { useToday } from '@/shared/hooks/useClock';
import { layout } from '@/shared/theme/layout';
import { addDays, getWeekBounds } from '@/shared/utils/dates';

import type { DatePickerProps } from './DatePicker';

interface DatePresetsProps extends DatePickerProps {
  /** Further pills, drawn after the presets. */
  children?: ReactNode;
}

export function DatePresets({ selectedDate, children, onSelect }: DatePresetsProps): ReactElement {
  const today = useToday();
  const { weekStart } = useSettings();
  const presets = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'Next week', date: addDays(getWeekBounds(today, weekStart).endDate, 1) },
  ];

  return (
    <View style={layout.wrappingRow}>
      {presets.map(({ label, date }) => (
        <Pill
          key={label}
          label={label}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
      {children}
    </View>
  );
}

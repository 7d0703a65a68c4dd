import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, sizes } from '@/shared/theme/tokens';
import type { LocalDate } from '@/shared/types/time';
import { formatFullDay } from '@/shared/utils/format';

interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  /** Appended to the date in the accessibility label. */
  description?: string;
  /** Drawn below the day number. */
  children?: ReactNode;
  onSelect: (date: LocalDate) => void;
}

export function DayCell({
  date,
  isSelected,
  description,
  children,
  onSelect,
}: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const isToday = date === today;
  const unselectedColor = isToday ? colors.accent : undefined;

  return (
    <Touchable
      aria-label={[formatFullDay(date), isToday && 'today', description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={[layout.center, styles.cell]}
      onPress={() => onSelect(date)}
    >
      <View
        style={[
          layout.center,
          styles.number,
          isToday && getTintStyle(colors.accent),
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          variant="label"
          weight={isToday || isSelected ? 'bold' : 'medium'}
          color={isSelected ? colors.onAccent : unselectedColor}
          isMuted={date < today}
          isFixedSize
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: sizes.touchTarget },
  number: { width: 34, height: 34, borderRadius: radii.control, overflow: 'hidden' },
});

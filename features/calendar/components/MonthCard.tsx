import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { getMonthMarkers, type DayMarker } from '@/services/calendar/calendar.service';
import { Card } from '@/shared/components/Card';
import { ColorDot } from '@/shared/components/ColorDot';
import { DayCell } from '@/shared/components/dates/DayCell';
import { MonthGrid } from '@/shared/components/dates/MonthGrid';
import { Text } from '@/shared/components/Text';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { radii, spacing } from '@/shared/theme/tokens';
import type { LocalDate } from '@/shared/types/time';
import { getMonthBounds } from '@/shared/utils/dates';
import { formatCount } from '@/shared/utils/format';
import { arePropsEqualByValue } from '@/shared/utils/memo';

interface MonthCardProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onMonthChange: (month: LocalDate) => void;
}

export function MonthCard({
  selectedDate,
  onSelectDate,
  onMonthChange,
}: MonthCardProps): ReactElement {
  const { weekStart, selectedWorkspaceId } = useSettings();
  const month = getMonthBounds(selectedDate).startDate;
  const markers = useServiceQuery('monthMarkers', getMonthMarkers, selectedWorkspaceId, month);

  const renderDay = (date: LocalDate): ReactElement => (
    <MarkedDayCell
      date={date}
      marker={markers[date]}
      isSelected={date === selectedDate}
      onSelect={onSelectDate}
    />
  );

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        weekStart={weekStart}
        renderDay={renderDay}
        onMonthChange={onMonthChange}
      />
    </Card>
  );
}

interface MarkedDayCellProps {
  date: LocalDate;
  marker: DayMarker | undefined;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const MarkedDayCell = memo(function MarkedDayCell({
  date,
  marker,
  isSelected,
  onSelect,
}: MarkedDayCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <DayCell
      date={date}
      isSelected={isSelected}
      description={marker && describeMarker(marker)}
      onSelect={onSelect}
    >
      <View style={styles.dots}>
        {marker?.priorities.map((priority, dotIndex) => (
          <ColorDot key={dotIndex} color={colors.priorityMarks[priority]} size={5} />
        ))}
        {marker && marker.openCount > marker.priorities.length && (
          <Text variant="caption" weight="bold" allowFontScaling={false} style={styles.plus}>
            +
          </Text>
        )}
      </View>
    </DayCell>
  );
}, arePropsEqualByValue);

function describeMarker({ openCount, priorities: [highestPriority] }: DayMarker): string {
  const countText = formatCount(openCount, 'task');
  return highestPriority === 'none'
    ? countText
    : `${countText}, highest priority ${highestPriority}`;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.largeCard,
  },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
  plus: { lineHeight: 12 },
});

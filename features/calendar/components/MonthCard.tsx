import type { ReactElement } from 'react';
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
  const { colors } = useTheme();
  const { weekStart, selectedWorkspaceId } = useSettings();
  const month = getMonthBounds(selectedDate).startDate;
  const markers = useServiceQuery('monthMarkers', getMonthMarkers, selectedWorkspaceId, month);

  const renderDay = (date: LocalDate): ReactElement => {
    const marker = markers[date];
    return (
      <DayCell
        date={date}
        isSelected={date === selectedDate}
        description={marker && describeMarker(marker)}
        onSelect={onSelectDate}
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
  };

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

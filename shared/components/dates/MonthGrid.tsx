import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Text } from '@/shared/components/Text';
import { layout } from '@/shared/theme/layout';
import { TRANSPARENT } from '@/shared/theme/palettes';
import { spacing } from '@/shared/theme/tokens';
import type { LocalDate } from '@/shared/types/time';
import { addToDate, formatDate, getMonthBounds, getOrderedWeekdays } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

import { DateStepper } from './DateStepper';

const SWIPE_DISTANCE = 48;

// The library reads its theme once, so it gets no colours: the header and the cells are ours.
const GRID_THEME = {
  calendarBackground: TRANSPARENT,
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {}, dayContainer: { flex: 1 } },
} as CalendarProps['theme'];

type RenderDay = (date: LocalDate) => ReactNode;

// The library memoizes its cells; a context updates them without remounting them.
const RenderDayContext = createContext<RenderDay>(() => null);

interface MonthGridProps {
  /** Any date in the month to show. */
  month: LocalDate;
  weekStart: number;
  renderDay: RenderDay;
  /** Receives the first date of the new month. */
  onMonthChange: (month: LocalDate) => void;
}

export function MonthGrid({
  month,
  weekStart,
  renderDay,
  onMonthChange,
}: MonthGridProps): ReactElement {
  const { startDate } = getMonthBounds(month);
  const stepMonth = (direction: number): void =>
    onMonthChange(addToDate(startDate, direction, 'month'));

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE)
        stepMonth(-Math.sign(translationX));
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID="swipe-month" collapsable={false}>
        <DateStepper title={formatDate(month, 'MMMM YYYY')} unit="month" onStep={stepMonth} />
        <View aria-hidden style={styles.weekdays}>
          {getOrderedWeekdays(weekStart).map((weekday) => (
            <Text key={weekday} variant="badge" isMuted isCentered isFixedSize style={layout.fill}>
              {formatWeekday(weekday).charAt(0)}
            </Text>
          ))}
        </View>
        <RenderDayContext value={renderDay}>
          <Calendar
            key={startDate}
            current={startDate}
            firstDay={weekStart}
            hideExtraDays
            theme={GRID_THEME}
            customHeader={EmptyHeader}
            dayComponent={GridCell}
          />
        </RenderDayContext>
      </View>
    </GestureDetector>
  );
}

function EmptyHeader(): null {
  return null;
}

function GridCell({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginTop: spacing.md, marginBottom: spacing.xs },
});

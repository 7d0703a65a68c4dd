import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PermissionBanner } from '@/features/common/components/PermissionBanner';
import { TabHeader } from '@/features/common/components/TabHeader';
import { useTimer } from '@/features/common/hooks/useTimer';
import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { sumFocusMinutes } from '@/services/focus/timer-view.service';
import { setTimerMode } from '@/services/focus/timer.service';
import { Card } from '@/shared/components/Card';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useToday } from '@/shared/hooks/useClock';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { getCardTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import { TIMER_MODES } from '@/shared/types/focus';
import { formatCount } from '@/shared/utils/format';

import { DurationsRow } from './components/DurationsRow';
import { TimerControls } from './components/TimerControls';
import { TimerDial } from './components/TimerDial';
import { TimerTaskButton } from './components/TimerTaskButton';
import { getTimerColor } from './timer-display';

const MODE_NAMES = { countdown: 'Timer', stopwatch: 'Stopwatch' };

export function FocusScreen(): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const { timer, task } = useTimer();
  const { runTimerWrite } = useTimerActions();
  const focusMinutes = useServiceQuery('focusMinutes', sumFocusMinutes, null, {
    startDate: today,
    endDate: today,
  });
  const color = getTimerColor(timer, theme);

  return (
    <View style={layout.fill}>
      <TabHeader overline={`${formatCount(focusMinutes, 'minute')} today`} title="Focus" />
      <ScrollView contentContainerStyle={styles.content}>
        <PermissionBanner />
        {timer.status === 'idle' && (
          <SegmentedControl
            label="Mode"
            values={TIMER_MODES}
            valueLabels={MODE_NAMES}
            selectedValue={timer.mode}
            onSelect={(mode) => runTimerWrite((dependencies) => setTimerMode(dependencies, mode))}
          />
        )}
        <Card style={[styles.card, timer.status !== 'idle' && getCardTintStyle(color)]}>
          <TimerTaskButton task={task} />
          <TimerDial timer={timer} color={color} />
          <TimerControls timer={timer} color={color} />
        </Card>
        {timer.mode === 'countdown' && <DurationsRow />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  card: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.md,
    borderRadius: radii.timerCard,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimer } from '@/features/common/hooks/useTimer';
import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { pauseTimer, runTimer } from '@/services/focus/timer.service';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { getCardTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { sizes, spacing } from '@/shared/theme/tokens';
import type { TimerState } from '@/shared/types/focus';

import { useTimerReading } from './hooks/useTimerReading';
import { getPhaseName, getTimerColor } from './timer-display';

export const TIMER_BAR_HEIGHT = 60;

interface TimerBarProps {
  onPress: () => void;
}

/** Shows a running or paused timer on the other tabs. */
export function TimerBar({ onPress }: TimerBarProps): ReactElement | null {
  const theme = useTheme();
  const { timer, task } = useTimer();
  const { runTimerWrite } = useTimerActions();
  if (timer.status === 'idle') return null;

  const color = getTimerColor(timer, theme);
  const isRunning = timer.status === 'running';
  const title = timer.phase === 'focus' && task ? task.title : getPhaseName(timer);

  return (
    <View style={styles.container}>
      <Card style={[styles.bar, getCardTintStyle(color)]}>
        <Touchable aria-label={`Open timer: ${title}`} style={styles.summary} onPress={onPress}>
          <BarDigits timer={timer} color={color} />
          <Text weight="medium" isFixedSize numberOfLines={1} style={layout.fill}>
            {title}
          </Text>
        </Touchable>
        <IconButton
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? 'Pause timer' : 'Resume timer'}
          variant="plain"
          color={color}
          size={sizes.touchTarget}
          onPress={() => runTimerWrite(isRunning ? pauseTimer : runTimer)}
        />
      </Card>
    </View>
  );
}

function BarDigits({ timer, color }: { timer: TimerState; color: string }): ReactElement {
  const { digits } = useTimerReading(timer);
  return (
    <Text variant="subheading" color={color} isFixedSize isTabular>
      {digits}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { height: TIMER_BAR_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.md },
  bar: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
});

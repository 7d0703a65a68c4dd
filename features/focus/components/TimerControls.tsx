import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/common/hooks/useSettings';
import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { pauseTimer, resetPhase, runTimer, skipPhase } from '@/services/focus/timer.service';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { applyOpacity } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import type { TimerState } from '@/shared/types/focus';

import { TimerTaskSheet } from './TimerTaskSheet';

const BUTTON_SIZE = 52;
const MAIN_BUTTON_LABELS = { idle: 'Start', running: 'Pause', paused: 'Resume' };

interface TimerControlsProps {
  timer: TimerState;
  color: string;
}

export function TimerControls({ timer, color }: TimerControlsProps): ReactElement {
  const { openSheet } = useOverlays();
  const { runTimerWrite, confirmInterruption, requestStopwatchStop } = useTimerActions();
  const isRunning = timer.status === 'running';
  const isIdleStopwatch = timer.mode === 'stopwatch' && timer.status === 'idle';

  const requestReset = (): void =>
    confirmInterruption('Reset the timer?', (interruption) =>
      runTimerWrite((dependencies) => resetPhase(dependencies, interruption)),
    );
  const requestSkip = (): void =>
    confirmInterruption('Skip to the break?', (interruption) =>
      runTimerWrite((dependencies) => skipPhase(dependencies, interruption)),
    );

  return (
    <View style={styles.container}>
      {timer.mode === 'countdown' && <RoundIndicator timer={timer} color={color} />}
      <View style={styles.buttons}>
        <IconButton
          icon="rotate-ccw"
          label="Reset"
          size={BUTTON_SIZE}
          isDisabled={isIdleStopwatch}
          onPress={requestReset}
        />
        {isIdleStopwatch && timer.taskId === null ? (
          <Button
            label="Choose task"
            style={layout.fill}
            onPress={() => openSheet(<TimerTaskSheet />)}
          />
        ) : (
          <Button
            label={MAIN_BUTTON_LABELS[timer.status]}
            icon={isRunning ? 'pause' : 'play'}
            color={color}
            style={layout.fill}
            onPress={() => runTimerWrite(isRunning ? pauseTimer : runTimer)}
          />
        )}
        {timer.mode === 'stopwatch' ? (
          <IconButton
            icon="square"
            label="Stop"
            size={BUTTON_SIZE}
            isDisabled={isIdleStopwatch}
            onPress={requestStopwatchStop}
          />
        ) : (
          <IconButton icon="skip-forward" label="Skip" size={BUTTON_SIZE} onPress={requestSkip} />
        )}
      </View>
    </View>
  );
}

function RoundIndicator({ timer, color }: TimerControlsProps): ReactElement {
  const { colors } = useTheme();
  const roundCount = useSettings().longBreakEvery;
  const roundNumber = Math.min(timer.cycleIndex + 1, roundCount);
  const finishedCount = timer.phase === 'focus' ? roundNumber - 1 : roundNumber;

  const getRoundColor = (roundIndex: number): string => {
    if (roundIndex < finishedCount) return color;
    return roundIndex < roundNumber ? applyOpacity(color, 0.5) : applyOpacity(colors.outline, 0.3);
  };

  return (
    <View style={styles.rounds}>
      {Array.from({ length: roundCount }, (_, roundIndex) => (
        <View
          key={roundIndex}
          style={[styles.round, { backgroundColor: getRoundColor(roundIndex) }]}
        />
      ))}
      <Text
        variant="control"
        isMuted
        isFixedSize
        style={styles.roundText}
      >{`${roundNumber} of ${roundCount}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rounds: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  round: { flexShrink: 1, width: 24, height: 6, borderRadius: radii.full },
  roundText: { marginLeft: spacing.xs },
});

import { colord } from 'colord';

import type { Theme } from '@/shared/theme/theme';
import type { TimerPhase, TimerState } from '@/shared/types/focus';
import { padTwoDigits } from '@/shared/utils/dates';

const PHASE_NAMES: Record<TimerPhase, string> = {
  focus: 'Focus',
  short_break: 'Short break',
  long_break: 'Long break',
};

export function getPhaseName({ mode, phase }: TimerState): string {
  return mode === 'stopwatch' ? 'Stopwatch' : PHASE_NAMES[phase];
}

/** Focus takes the accent. A break is blue, or orange if the accent is itself near blue. */
export function getTimerColor({ phase }: TimerState, { colors }: Theme): string {
  if (phase === 'focus') return colors.accent;
  const accentHue = colord(colors.accent).hue();
  return accentHue > 170 && accentHue < 280 ? colors.swatches.orange : colors.swatches.blue;
}

/** "14:56", or "1:02:05" from one hour. */
export function formatSeconds(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

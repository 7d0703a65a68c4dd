import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSessionMinutes } from '@/services/focus/session-duration';
import { getLatestSession } from '@/services/focus/timer-view.service';
import { Badge } from '@/shared/components/Badge';
import { Text } from '@/shared/components/Text';
import { useCurrentTime, useTimeFormatter, useToday } from '@/shared/hooks/useClock';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import type { FocusSession, TimerState } from '@/shared/types/focus';
import { toInstant, toLocalTime } from '@/shared/utils/dates';
import { formatMinutes } from '@/shared/utils/format';

const JUST_FINISHED_MS = 10 * 60_000;

interface DialCaptionProps {
  timer: TimerState;
  color: string;
}

/** The line below the digits: the end time, the pause, or the session that just finished. */
export function DialCaption({ timer, color }: DialCaptionProps): ReactElement {
  const { colors } = useTheme();
  const formatTime = useTimeFormatter();
  const finishedSession = useJustFinishedSession();

  if (timer.status === 'paused')
    return <Badge icon="pause" label="Paused" color={colors.warning} />;

  const finishedBadge = finishedSession && (
    <Badge icon="check" label={describeSession(finishedSession)} color={color} />
  );
  if (timer.status === 'idle') return finishedBadge ?? <Caption text="Ready to start" />;
  if (timer.mode === 'stopwatch')
    return <Caption text={`Started at ${formatTime(toLocalTime(timer.startedAt))}`} />;

  return (
    <View style={styles.lines}>
      <Caption text={`Ends at ${formatTime(toLocalTime(timer.phaseEndsAt))}`} />
      {timer.phase !== 'focus' && finishedSession?.phase === 'focus' && finishedBadge}
    </View>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" weight="regular" isMuted isFixedSize>
      {text}
    </Text>
  );
}

function useJustFinishedSession(): FocusSession | null {
  const session = useServiceQuery('latestSession', getLatestSession);
  const nowMs = Date.parse(toInstant(useToday(), useCurrentTime()));
  if (session?.outcome !== 'completed' || session.endedAt === null) return null;
  return nowMs - Date.parse(session.endedAt) < JUST_FINISHED_MS ? session : null;
}

function describeSession(session: FocusSession): string {
  if (session.phase !== 'focus') return 'Break finished';
  return `${formatMinutes(getSessionMinutes(session))} ${session.taskId === null ? 'focused' : 'logged'}`;
}

const styles = StyleSheet.create({
  lines: { alignItems: 'center', gap: 4 },
});

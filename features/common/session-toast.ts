import { getSessionMinutes } from '@/services/focus/session-duration';
import type { EndedSession } from '@/services/focus/timer-transaction';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { formatMinutes } from '@/shared/utils/format';

/** Shows one toast: the time that was logged, else the phase that finished. */
export function announceEndedSessions(endedSessions: EndedSession[]): void {
  const logged = endedSessions.find(({ loggedTaskKey }) => loggedTaskKey !== null);
  const completed = endedSessions.find(({ session }) => session.outcome === 'completed');

  if (logged) {
    showToastMessage({
      icon: 'check-circle',
      message: `${formatMinutes(getSessionMinutes(logged.session))} logged on ${logged.loggedTaskKey}`,
    });
  } else if (completed) {
    const message =
      completed.session.phase === 'focus'
        ? 'Focus finished. With no task, no time was logged.'
        : 'Break over';
    showToastMessage({ icon: 'bell', message });
  }
}

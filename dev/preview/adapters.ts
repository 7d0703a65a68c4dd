import { uuid } from 'expo';

import type { AppProps } from '@/app/App';
import type { Clock } from '@/shared/types/dependencies';
import { createFakeAdapters } from '@/test/fakes/adapters';

import { browserFileTransfer } from './file-transfer';

export function createPreviewAdapters(parameters: URLSearchParams): AppProps['adapters'] {
  const fakes = createFakeAdapters(createRunningClock(parameters.get('now')));
  fakes.notifier.permission = parameters.get('notifications') === 'denied' ? 'denied' : 'granted';
  return {
    ...fakes,
    fileTransfer: browserFileTransfer,
    copyText: (text) => navigator.clipboard.writeText(text),
    createUuid: () => uuid.v4(),
    logger: { logError: (message, error) => console.error(message, error) },
  };
}

/** Also defines `advanceClock(minutes)` for the browser console and for Playwright. */
function createRunningClock(startTime: string | null): Clock {
  let offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(
      `now must be a local date and time such as 2027-01-08T09:41, received ${startTime}`,
    );
  }
  Object.assign(window, { advanceClock: (minutes: number) => (offsetMs += minutes * 60_000) });
  return { getNow: () => new Date(Date.now() + offsetMs), getTimeZone: () => 'Preview' };
}

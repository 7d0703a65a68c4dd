import { uuid } from 'expo';

import type { AppProps } from '@/app/App';
import type { Clock } from '@/shared/types/dependencies';
import { createFakeAdapters } from '@/test/fakes/adapters';

export function createPreviewAdapters(parameters: URLSearchParams): AppProps['adapters'] {
  return {
    ...createFakeAdapters(createRunningClock(parameters.get('now'))),
    createUuid: () => uuid.v4(),
    logger: { logError: (message, error) => console.error(message, error) },
  };
}

function createRunningClock(startTime: string | null): Clock {
  const offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(
      `now must be a local date and time such as 2027-01-08T09:41, received ${startTime}`,
    );
  }
  return { getNow: () => new Date(Date.now() + offsetMs), getTimeZone: () => 'Preview' };
}

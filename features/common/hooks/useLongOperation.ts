import { useState } from 'react';

import { useRunMutation, type MutationOptions, type Write } from './useRunMutation';

/** Long enough for the activity indicator to mount before synchronous work blocks JavaScript. */
const INDICATOR_MOUNT_DELAY_MS = 50;

interface LongOperation<Name> {
  /** The name of the running operation. */
  runningName: Name | null;
  /** Does nothing while another operation runs. */
  runOperation: <Result>(
    name: Name,
    write: Write<Result>,
    options: MutationOptions<Result>,
  ) => void;
}

/** Runs exports, imports and other work that needs an activity indicator, one at a time. */
export function useLongOperation<Name extends string>(): LongOperation<Name> {
  const runMutation = useRunMutation();
  const [runningName, setRunningName] = useState<Name | null>(null);

  return {
    runningName,
    runOperation: (name, write, options) => {
      if (runningName !== null) return;
      setRunningName(name);
      setTimeout(
        () => runMutation(write, { ...options, onSettled: () => setRunningName(null) }),
        INDICATOR_MOUNT_DELAY_MS,
      );
    },
  };
}

import { useState } from 'react';

import { useTimeout } from './useTimeout';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuard {
  isGuarding: boolean;
  /** Runs `action` unless another ran within the double-tap interval. */
  runGuarded: (action: () => void) => void;
}

/** For a control whose second tap would act on a different record than its first. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isGuarding, setIsGuarding] = useState(false);
  useTimeout(() => setIsGuarding(false), isGuarding ? DOUBLE_TAP_INTERVAL_MS : null);

  return {
    isGuarding,
    runGuarded: (action) => {
      if (isGuarding) return;
      setIsGuarding(true);
      action();
    },
  };
}

import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onTimeout` after `delayMs`. A `delayMs` of null cancels the timeout, and a new
 * `restartKey` starts it again.
 */
export function useTimeout(
  onTimeout: () => void,
  delayMs: number | null,
  restartKey?: unknown,
): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timeoutId = setTimeout(handleTimeout, delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, restartKey]);
}

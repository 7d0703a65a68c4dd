import { useDeferredValue } from 'react';

/** True in a component's first render. Use it to mount off-screen content after the first paint. */
export function useIsFirstPaint(): boolean {
  return useDeferredValue(false, true);
}

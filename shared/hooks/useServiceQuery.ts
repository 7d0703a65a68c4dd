import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Dependencies } from '@/shared/types/dependencies';

import { useDependencies } from './useDependencies';

/** False inside a screen that is covered or on another tab. */
export const ScreenVisibilityContext = createContext(true);

/**
 * Returns `read(dependencies, ...parameters)`, and reads again after each write while the screen
 * is visible. `queryName` must be unique to `read`. Reads are synchronous, so there is no loading
 * state, and a failed read reaches the error boundary.
 */
export function useServiceQuery<Parameters extends unknown[], Result>(
  queryName: string,
  read: (dependencies: Dependencies, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const dependencies = useDependencies();
  const readData = (): Result => read(dependencies, ...parameters);
  const { data } = useQuery({
    queryKey: [queryName, ...parameters],
    queryFn: readData,
    initialData: readData,
    subscribed: use(ScreenVisibilityContext),
  });
  return data as Result;
}

import { createContext, use } from 'react';

import type { Dependencies } from '@/shared/types/dependencies';
import { requireValue } from '@/shared/utils/assert';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return requireValue(use(DependenciesContext), 'DependenciesContext provider');
}

import { createContext, use } from 'react';

import type { Theme } from '@/shared/theme/theme';
import { requireValue } from '@/shared/utils/assert';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return requireValue(use(ThemeContext), 'ThemeContext provider');
}

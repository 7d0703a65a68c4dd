import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useSettings } from '@/features/common/hooks/useSettings';
import { DependenciesContext } from '@/shared/hooks/useDependencies';
import type { Dependencies } from '@/shared/types/dependencies';

import { ClockProvider } from './ClockProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { createQueryClient } from './query-client';
import { ThemeProvider } from './ThemeProvider';

interface LaunchedAppProps {
  dependencies: Dependencies;
}

/** The app once its database is open. */
export function LaunchedApp({ dependencies }: LaunchedAppProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(dependencies));
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <ClockProvider>
          <ThemedNavigation />
        </ClockProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}

function ThemedNavigation(): ReactElement {
  const { themeId, colorScheme, customColors, trueBlack } = useSettings();
  return (
    <ThemeProvider settings={{ themeId, colorScheme, customColors, trueBlack }}>
      <AppNavigation />
    </ThemeProvider>
  );
}

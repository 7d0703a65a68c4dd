import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { NotificationSchedulerContext } from '@/features/common/hooks/useNotificationScheduler';
import { useSettings } from '@/features/common/hooks/useSettings';
import { NotificationScheduler } from '@/services/notifications/notification-scheduler';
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
  const [scheduler] = useState(() => new NotificationScheduler(dependencies));
  const [queryClient] = useState(() => createQueryClient(dependencies, scheduler));

  useEffect(() => scheduler.syncNotifications({ canPrompt: false }), [scheduler]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <NotificationSchedulerContext value={scheduler}>
          <ClockProvider>
            <ThemedNavigation />
          </ClockProvider>
        </NotificationSchedulerContext>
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

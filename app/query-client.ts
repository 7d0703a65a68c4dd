import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

import type { NotificationScheduler } from '@/services/notifications/notification-scheduler';
import { ValidationError } from '@/services/validation';
import { showErrorToast } from '@/shared/components/overlays/toast';
import type { Dependencies } from '@/shared/types/dependencies';
import { getRootCauseMessage } from '@/shared/utils/errors';

const UNUSED_QUERY_LIFETIME_MS = 30_000;

// The default scheduler is setTimeout, which delays each update by a frame on a phone.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(
  dependencies: Dependencies,
  scheduler: NotificationScheduler,
): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        retry: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0, retry: false },
    },
    mutationCache: new MutationCache({
      onSuccess: (_result, _variables, _context, { meta }) => {
        scheduler.syncNotifications({ canPrompt: !meta?.isAutomatic });
        // A hidden screen reads again when it next renders, so it never shows outdated rows.
        queryClient.removeQueries({ type: 'inactive' });
        return queryClient.invalidateQueries();
      },
      onError: (error, _variables, _context, { meta }) => {
        // useRunMutation shows a ValidationError, which is not a fault.
        if (error instanceof ValidationError) return;
        dependencies.logger.logError('mutation failed', error);
        const message = meta?.failureMessage ?? 'That couldn’t be saved, and nothing was changed.';
        showErrorToast(`${message} Cause: ${getRootCauseMessage(error)}`);
      },
    }),
  });
  return queryClient;
}

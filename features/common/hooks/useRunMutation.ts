import { MutationObserver, useQueryClient } from '@tanstack/react-query';

import { ValidationError, type FieldErrors } from '@/services/validation';
import { showErrorToast } from '@/shared/components/overlays/toast';
import { useDependencies } from '@/shared/hooks/useDependencies';
import type { Dependencies } from '@/shared/types/dependencies';

/** Read by the query client's mutation handlers. */
type MutationMeta = {
  /** Marks a write that the user did not start, which must not prompt for a permission. */
  isAutomatic?: boolean;
  /** Replaces the default text before the cause in the failure toast. */
  failureMessage?: string;
};

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: MutationMeta;
  }
}

export interface MutationOptions<Result> extends MutationMeta {
  onSuccess?: (result: Result) => void;
  /** Shows the messages of a rejected input. The default shows them in a toast. */
  onInvalid?: (fieldErrors: FieldErrors) => void;
  onSettled?: () => void;
}

export type Write<Result> = (dependencies: Dependencies) => Result | Promise<Result>;

type RunMutation = <Result>(write: Write<Result>, options?: MutationOptions<Result>) => void;

/**
 * Returns the function through which components call a service that writes. The callbacks run even
 * if the component has unmounted, and the component does not re-render for the mutation's state.
 */
export function useRunMutation(): RunMutation {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  return (write, options = {}) => {
    const { onSuccess, onInvalid = showFieldErrors, onSettled, ...meta } = options;
    const observer = new MutationObserver(queryClient, {
      meta,
      mutationFn: async () => write(dependencies),
    });
    observer
      .mutate()
      .then(onSuccess, (error: unknown) => {
        // The query client has already logged and shown any other error.
        if (error instanceof ValidationError) onInvalid(error.fieldErrors);
      })
      .finally(() => {
        observer.reset();
        onSettled?.();
      })
      .catch((error: unknown) => dependencies.logger.logError('mutation callback failed', error));
  };
}

function showFieldErrors(fieldErrors: FieldErrors): void {
  showErrorToast(Object.values(fieldErrors).join(' '));
}

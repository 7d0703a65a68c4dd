import { MutationObserver, useQueryClient } from '@tanstack/react-query';

import { ValidationError, type FieldErrors } from '@/services/validation';
import { showErrorToast } from '@/shared/components/overlays/toast';
import { useDependencies } from '@/shared/hooks/useDependencies';
import type { Dependencies } from '@/shared/types/dependencies';

export interface MutationCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  /** Shows the messages of a rejected input. The default shows them in a toast. */
  onInvalid?: (fieldErrors: FieldErrors) => void;
  onSettled?: () => void;
}

export type Write<Result> = (dependencies: Dependencies) => Result | Promise<Result>;

type RunMutation = <Result>(write: Write<Result>, callbacks?: MutationCallbacks<Result>) => void;

/**
 * Returns the function through which components call a service that writes. The callbacks run even
 * if the component has unmounted, and the component does not re-render for the mutation's state.
 */
export function useRunMutation(): RunMutation {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  return (write, callbacks = {}) => {
    const { onSuccess, onInvalid = showFieldErrors, onSettled } = callbacks;
    const observer = new MutationObserver(queryClient, {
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

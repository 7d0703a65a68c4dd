import { useRef, useState } from 'react';

import type { FieldErrors } from '@/services/validation';
import { useSheet } from '@/shared/hooks/useOverlays';

import { useRunMutation, type Write } from './useRunMutation';

export interface SheetForm<Values> {
  values: Values;
  errors: FieldErrors;
  isDirty: boolean;
  /** Merges `changes` into the values and clears the errors of the changed fields. */
  setValues: (changes: Partial<Values>) => void;
  clearErrors: () => void;
  /** Closes the sheet if `write` succeeds. Otherwise the values stay and `errors` is set. */
  submitForm: <Result>(write: Write<Result>, onSuccess?: (result: Result) => void) => void;
}

/** The state of a form in a sheet. Its rules are those of the service that `submitForm` calls. */
export function useSheetForm<Values extends object>(defaultValues: Values): SheetForm<Values> {
  const { isClosing, closeSheet } = useSheet();
  const runMutation = useRunMutation();
  const [initialValues] = useState(defaultValues);
  const [values, setAllValues] = useState(defaultValues);
  const [errors, setErrors] = useState<FieldErrors>({});
  const isSubmitting = useRef(false);

  return {
    values,
    errors,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    setValues: (changes) => {
      setAllValues((currentValues) => ({ ...currentValues, ...changes }));
      setErrors((currentErrors) =>
        Object.fromEntries(Object.entries(currentErrors).filter(([field]) => !(field in changes))),
      );
    },
    clearErrors: () => setErrors({}),
    submitForm: (write, onSuccess) => {
      if (isSubmitting.current || isClosing) return;
      isSubmitting.current = true;
      runMutation(write, {
        onSuccess: (result) => {
          closeSheet();
          onSuccess?.(result);
        },
        onInvalid: setErrors,
        onSettled: () => {
          isSubmitting.current = false;
        },
      });
    },
  };
}

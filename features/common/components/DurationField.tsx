import type { ReactElement } from 'react';

import type { InputProps } from '@/shared/components/Input';
import { TextField } from '@/shared/components/TextField';

interface DurationFieldProps extends Pick<
  InputProps,
  'value' | 'autoFocus' | 'onChangeText' | 'onSubmitEditing'
> {
  error: string | undefined;
}

/** A field for the text that `parseMinutes` reads. */
export function DurationField(props: DurationFieldProps): ReactElement {
  return (
    <TextField
      label="Time spent"
      placeholder="90, 1h 30m, 1:30 or 1.5h"
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      {...props}
    />
  );
}

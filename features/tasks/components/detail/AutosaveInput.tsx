import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ZodType } from 'zod';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useUnsavedTextGuard } from '@/features/tasks/hooks/useUnsavedTextGuard';
import { FieldError } from '@/shared/components/FieldError';
import { Input, type InputProps } from '@/shared/components/Input';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { useTimeout } from '@/shared/hooks/useTimeout';
import type { Dependencies } from '@/shared/types/dependencies';

const SAVE_DELAY_MS = 700;

interface AutosaveInputProps extends Omit<InputProps, 'value' | 'onChangeText' | 'onBlur'> {
  savedText: string;
  schema: ZodType<string>;
  write: (dependencies: Dependencies, text: string) => void;
}

/**
 * Edits stored text in place. Valid text is saved after a pause in typing, on blur, on unmount and
 * when the app leaves the foreground. Text that is invalid or failed to save stays in the input.
 */
export function AutosaveInput({
  savedText,
  schema,
  write,
  ...inputProps
}: AutosaveInputProps): ReactElement {
  const runMutation = useRunMutation();
  const [text, setText] = useState(savedText);
  const { data: validText, error } = schema.safeParse(text);
  const errorMessage = error?.issues[0]?.message;
  const isSavePending = validText !== undefined && validText !== savedText;

  const saveText = (): void => {
    if (isSavePending) runMutation((dependencies) => write(dependencies, validText));
  };
  const saveTextOnUnmount = useEffectEvent(saveText);

  useTimeout(saveText, isSavePending ? SAVE_DELAY_MS : null, text);
  useAppStateChange(saveText);
  useEffect(() => () => saveTextOnUnmount(), []);
  useUnsavedTextGuard(text.trim() === '' ? undefined : errorMessage);

  return (
    <View>
      <Input
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={setText}
        onBlur={saveText}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

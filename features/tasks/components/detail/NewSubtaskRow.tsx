import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useUnsavedTextGuard } from '@/features/tasks/hooks/useUnsavedTextGuard';
import { createSubtask } from '@/services/tasks/subtask.service';
import { FieldError } from '@/shared/components/FieldError';
import { Icon } from '@/shared/components/Icon';
import { Input } from '@/shared/components/Input';
import { TextButton } from '@/shared/components/TextButton';
import { useTheme } from '@/shared/hooks/useTheme';
import { sizes, spacing } from '@/shared/theme/tokens';

interface NewSubtaskRowProps {
  taskId: string;
}

/** Keeps the keyboard open after each subtask, so that several can be typed in a row. */
export function NewSubtaskRow({ taskId }: NewSubtaskRowProps): ReactElement {
  const { colors } = useTheme();
  const runMutation = useRunMutation();
  const [title, setTitle] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasText = title.trim() !== '';
  useUnsavedTextGuard(hasText ? 'The subtask you typed hasn’t been added.' : undefined);

  const changeTitle = (text: string): void => {
    setTitle(text);
    setErrorMessage(undefined);
  };

  const addSubtask = (): void =>
    runMutation((dependencies) => createSubtask(dependencies, taskId, title), {
      onSuccess: () => changeTitle(''),
      onInvalid: (fieldErrors) => setErrorMessage(fieldErrors.value),
    });

  return (
    <View>
      <View style={styles.row}>
        <Icon name="plus" size={22} color={colors.accent} />
        <Input
          aria-label="New subtask"
          placeholder="Add subtask"
          placeholderTextColor={colors.accent}
          variant={hasText ? 'body' : 'label'}
          returnKeyType="next"
          submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
          style={styles.input}
          value={title}
          onChangeText={changeTitle}
          onSubmitEditing={hasText ? addSubtask : undefined}
        />
        {hasText && (
          <TextButton label="Add" accessibilityLabel="Add subtask" onPress={addSubtask} />
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { flex: 1, minHeight: sizes.touchTarget },
});

import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TaskKey } from '@/features/common/components/TaskKey';
import { Divider } from '@/shared/components/Divider';
import type { InputHandle } from '@/shared/components/Input';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useToday } from '@/shared/hooks/useClock';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { TaskSummary } from '@/shared/types/task';
import { formatDay, formatTaskKey } from '@/shared/utils/format';

import { DraftChips } from './components/DraftChips';
import { NameSuggestions } from './components/NameSuggestions';
import { QuickAddToolbar } from './components/QuickAddToolbar';
import { useQuickAddDraft, type QuickAddDefaults } from './hooks/useQuickAddDraft';

interface QuickAddSheetProps extends QuickAddDefaults {
  /** A saved task for which this returns false is confirmed by a toast. */
  isTaskListed: (task: TaskSummary) => boolean;
}

export function QuickAddSheet({ isTaskListed, ...defaults }: QuickAddSheetProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const inputRef = useRef<InputHandle>(null);
  const draft = useQuickAddDraft(defaults);
  const { workspace, title } = draft;

  const showKeyboard = (): void => {
    // Android Back hides the keyboard but leaves the input focused, and focus() then does nothing.
    if (inputRef.current?.isFocused()) KeyboardController.setFocusTo('current');
    else inputRef.current?.focus();
  };

  const saveTask = (): void =>
    draft.saveTask((task) => {
      if (isTaskListed(task)) return;
      showToastMessage({
        icon: 'plus-circle',
        message: `${task.key} added · ${task.dueDate ? formatDay(task.dueDate, today) : 'No date'}`,
        action: {
          label: 'Open',
          onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
        },
      });
    });

  return (
    <Sheet hasUnsavedChanges={draft.text.trim() !== ''}>
      <View style={styles.content}>
        <TextField
          ref={inputRef}
          label="New task"
          isLabelHidden
          placeholder="What needs doing?"
          autoFocus
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          style={styles.input}
          value={draft.text}
          error={draft.errorMessage}
          onChangeText={draft.setText}
          onSubmitEditing={saveTask}
        />
        <NameSuggestions draft={draft} />
        <View accessible style={layout.row}>
          <TaskKey
            task={{
              key: formatTaskKey(workspace.prefix, workspace.nextKeyNumber),
              workspaceColor: workspace.color,
            }}
          />
          <Text
            variant="label"
            weight={title ? 'semibold' : 'regular'}
            isMuted={!title}
            numberOfLines={2}
            style={layout.fill}
          >
            {title || 'Try fri 3pm, !high or #project'}
          </Text>
        </View>
        <DraftChips draft={draft} />
        <Divider />
        <QuickAddToolbar draft={draft} onEdited={showKeyboard} onSave={saveTask} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  input: { maxHeight: 124 },
});

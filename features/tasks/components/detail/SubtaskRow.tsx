import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { renameSubtask, setSubtaskDone } from '@/services/tasks/subtask.service';
import { titleSchema } from '@/services/tasks/task-input';
import { Checkbox, CHECKBOX_INSET } from '@/shared/components/Checkbox';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';
import type { Subtask } from '@/shared/types/task';
import { getScreenReaderActionProps } from '@/shared/utils/accessibility';

import { AutosaveInput } from './AutosaveInput';

interface SubtaskRowProps {
  subtask: Subtask;
  onMove: (indexOffset: number) => void;
  onDelete: () => void;
}

export function SubtaskRow({
  subtask: { id, title, done },
  onMove,
  onDelete,
}: SubtaskRowProps): ReactElement {
  const { colors } = useTheme();
  const runMutation = useRunMutation();

  return (
    <View style={styles.row}>
      <Checkbox
        label={title}
        isChecked={done}
        onPress={() => runMutation((dependencies) => setSubtaskDone(dependencies, id, !done))}
      />
      <View style={layout.fill}>
        <AutosaveInput
          aria-label={`Subtask: ${title}`}
          variant="body"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={[
            styles.title,
            done && { color: colors.textMuted, textDecorationLine: 'line-through' },
          ]}
          savedText={title}
          schema={titleSchema}
          write={(dependencies, text) => renameSubtask(dependencies, id, text)}
        />
      </View>
      <IconButton
        icon="x"
        label={`Delete ${title}`}
        variant="plain"
        color={colors.outline}
        size={36}
        onPress={onDelete}
      />
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${title}`}
          style={[layout.center, styles.handle]}
          {...getScreenReaderActionProps([
            { label: 'Move up', onActivate: () => onMove(-1) },
            { label: 'Move down', onActivate: () => onMove(1) },
          ])}
        >
          <Icon name="menu" color={colors.outline} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -CHECKBOX_INSET },
  title: { paddingVertical: 11 },
  handle: { width: sizes.touchTarget, height: sizes.touchTarget },
});

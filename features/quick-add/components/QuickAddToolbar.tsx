import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueSheet } from '@/features/common/components/DueSheet';
import { PrioritySheet } from '@/features/common/components/PrioritySheet';
import type { QuickAddDraft } from '@/features/quick-add/hooks/useQuickAddDraft';
import { WorkspaceDropdown } from '@/features/workspaces/components/WorkspaceDropdown';
import { removeTokens, splitWords, type Token } from '@/services/quick-add/tokenizer';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { DueDateTime, Priority } from '@/shared/types/task';
import { formatDate } from '@/shared/utils/dates';

interface QuickAddToolbarProps {
  draft: QuickAddDraft;
  onEdited: () => void;
  onSave: () => void;
}

/** Each picker writes its choice into the text as a token, so the text stays the only input. */
export function QuickAddToolbar({ draft, onEdited, onSave }: QuickAddToolbarProps): ReactElement {
  const { openSheet } = useOverlays();
  const isNarrow = useIsNarrowWindow();

  const replaceTokens = (kinds: Token['kind'][], phrases: (string | null)[]): void => {
    const remainingText = removeTokens(
      splitWords(draft.text),
      draft.tokens.filter(({ kind }) => kinds.includes(kind)),
    );
    draft.setText(`${[remainingText, ...phrases].filter(Boolean).join(' ')} `);
  };

  const setDue = ({ dueDate, dueTime }: DueDateTime): void => {
    if (dueDate !== null)
      return replaceTokens(['date', 'time'], [formatDate(dueDate, 'D MMM YYYY'), dueTime]);
    replaceTokens(['date', 'time', 'repeat'], []);
    draft.dismissDefault('date');
  };

  const setPriority = (priority: Priority): void => {
    replaceTokens(['priority'], [priority === 'none' ? null : `!${priority}`]);
    onEdited();
  };

  const startProjectToken = (): void => {
    draft.setText(`${draft.text.trimEnd()} #`.trimStart());
    onEdited();
  };

  return (
    <View style={styles.toolbar}>
      <WorkspaceDropdown
        label="Add to workspace"
        workspace={draft.workspace}
        onSelect={(workspaceId) => {
          draft.setWorkspaceId(workspaceId);
          onEdited();
        }}
      />
      <View style={layout.fill} />
      <IconButton
        icon="calendar"
        label="Choose date"
        variant="plain"
        onPress={() =>
          openSheet(
            <DueSheet initialDue={draft} isRepeating={draft.repeat !== null} onChange={setDue} />,
          )
        }
      />
      <IconButton
        icon="flag"
        label="Choose priority"
        variant="plain"
        onPress={() =>
          openSheet(<PrioritySheet selectedPriority={draft.priority} onSelect={setPriority} />)
        }
      />
      <IconButton icon="hash" label="Choose project" variant="plain" onPress={startProjectToken} />
      <Button label="Add" isCompact style={!isNarrow && styles.addButton} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  addButton: { marginLeft: spacing.xs, paddingHorizontal: spacing.xl },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRepeat, PRIORITY_NAMES } from '@/features/common/task-labels';
import type { QuickAddDraft } from '@/features/quick-add/hooks/useQuickAddDraft';
import { useLabels } from '@/features/workspaces/hooks/useWorkspaceQueries';
import type { Token } from '@/services/quick-add/tokenizer';
import { Chip } from '@/shared/components/Chip';
import { useTimeFormatter, useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { formatDay } from '@/shared/utils/format';
import { findByName, normalizeName } from '@/shared/utils/text';

interface DraftChipsProps {
  draft: QuickAddDraft;
}

export function DraftChips({ draft }: DraftChipsProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const labels = useLabels();
  const { dueDate, dueTime, repeat, priority, project, projectName } = draft;

  const dismissValue = (kind: Token['kind']): void => {
    const isTyped = draft.tokens.some((token) => token.kind === kind);
    if (!isTyped && (kind === 'date' || kind === 'project')) draft.dismissDefault(kind);
    else draft.dismissTokens((token) => token.kind === kind);
  };

  const dismissDate = (): void => {
    // A date that was not typed follows from the repeat, else from the time, else from the screen.
    const sourceKinds = ['date', 'repeat', 'time'] as const;
    dismissValue(
      sourceKinds.find((kind) => draft.tokens.some((token) => token.kind === kind)) ?? 'date',
    );
  };

  const dismissLabel = (name: string): void =>
    draft.dismissTokens(
      (token) => token.kind === 'label' && normalizeName(token.name) === normalizeName(name),
    );

  return (
    <View style={layout.wrappingRow}>
      {dueDate !== null && (
        <Chip
          variant="applied"
          icon="calendar"
          label={formatDay(dueDate, today)}
          onPress={dismissDate}
        />
      )}
      {dueTime !== null && (
        <Chip
          variant="applied"
          icon="clock"
          label={formatTime(dueTime)}
          onPress={() => dismissValue('time')}
        />
      )}
      {repeat && (
        <Chip
          variant="applied"
          icon="repeat"
          label={formatRepeat(repeat, dueDate ?? today)}
          onPress={() => dismissValue('repeat')}
        />
      )}
      {priority !== 'none' && (
        <Chip
          variant="applied"
          icon="flag"
          label={PRIORITY_NAMES[priority]}
          color={colors.priorityText[priority]}
          onPress={() => dismissValue('priority')}
        />
      )}
      {draft.labelNames.map((name) => {
        const label = findByName(labels, name);
        return (
          <Chip
            key={name}
            variant="applied"
            icon="tag"
            label={label?.name ?? `${name} (new)`}
            color={label ? colors.swatches[label.color] : colors.info}
            onPress={() => dismissLabel(name)}
          />
        );
      })}
      {project && (
        <Chip
          variant="applied"
          icon="folder"
          label={project.name}
          color={colors.swatches[project.color]}
          onPress={() => dismissValue('project')}
        />
      )}
      {!project && draft.isNewProjectConfirmed && (
        <Chip
          variant="applied"
          icon="folder"
          label={`${projectName} (new)`}
          onPress={() => dismissValue('project')}
        />
      )}
      {!project && !draft.isNewProjectConfirmed && projectName !== null && (
        <Chip
          variant="proposed"
          icon="plus"
          label={`Create project “${projectName}”`}
          onPress={draft.confirmNewProject}
        />
      )}
    </View>
  );
}

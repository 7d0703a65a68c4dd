import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuickAddDraft } from '@/features/quick-add/hooks/useQuickAddDraft';
import { useActiveProjects, useLabels } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { applyCompletion, findCompletions } from '@/services/quick-add/completion';
import { Chip } from '@/shared/components/Chip';
import { layout } from '@/shared/theme/layout';

const MAX_SUGGESTION_COUNT = 6;

interface NameSuggestionsProps {
  draft: QuickAddDraft;
}

export function NameSuggestions({
  draft: { text, workspace, setText },
}: NameSuggestionsProps): ReactElement | null {
  const projects = findCompletions(text, '#', useActiveProjects(workspace.id));
  const labels = findCompletions(text, '@', useLabels());
  const suggestions = [...projects, ...labels].slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <View style={layout.wrappingRow}>
      {suggestions.map(({ id, name }) => (
        <Chip
          key={id}
          variant="available"
          icon={projects.length > 0 ? 'hash' : 'at-sign'}
          label={name}
          onPress={() => setText(applyCompletion(text, name))}
        />
      ))}
    </View>
  );
}

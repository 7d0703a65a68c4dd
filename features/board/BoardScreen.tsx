import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/features/common/components/TabHeader';
import { useSettings } from '@/features/common/hooks/useSettings';
import { QuickAddSheet } from '@/features/quick-add/QuickAddSheet';
import { WorkspaceSwitcher } from '@/features/workspaces/components/WorkspaceSwitcher';
import {
  useActiveProjects,
  useProjectOptions,
} from '@/features/workspaces/hooks/useWorkspaceQueries';
import { listColumnTasks } from '@/services/board/board.service';
import { Icon } from '@/shared/components/Icon';
import { OptionSheet, type SheetOption } from '@/shared/components/overlays/OptionSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { OpenTaskStatus, TaskSummary } from '@/shared/types/task';

import { Board } from './components/Board';

const ALL_PROJECTS_OPTION: SheetOption<null> = {
  value: null,
  label: 'All projects',
  icon: 'layers',
};

/** About how many cards of a column fit on the screen. */
const VISIBLE_CARD_COUNT = 4;

export function BoardScreen(): ReactElement {
  const { colors } = useTheme();
  const dependencies = useDependencies();
  const { openSheet } = useOverlays();
  const { selectedWorkspaceId: workspaceId } = useSettings();
  const [chosenProjectId, setChosenProjectId] = useState<string | null>(null);
  const projectOptions = useProjectOptions(workspaceId);
  // The filter lapses while its project is archived, deleted or in another workspace.
  const project = useActiveProjects(workspaceId).find(({ id }) => id === chosenProjectId);
  const filter = { workspaceId, projectId: project?.id ?? null };

  const isTaskListed = ({ id, status }: TaskSummary): boolean =>
    listColumnTasks(dependencies, filter, status, VISIBLE_CARD_COUNT).some(
      (task) => task.id === id,
    );
  const openQuickAddSheet = (status: OpenTaskStatus): void =>
    openSheet(
      <QuickAddSheet status={status} selectedProject={project} isTaskListed={isTaskListed} />,
    );
  const openProjectFilter = (): void =>
    openSheet(
      <OptionSheet<string | null>
        title="Project"
        options={[ALL_PROJECTS_OPTION, ...projectOptions]}
        selectedValue={filter.projectId}
        onSelect={setChosenProjectId}
      />,
    );
  const filterName = project?.name ?? ALL_PROJECTS_OPTION.label;

  return (
    <View style={layout.fill}>
      <TabHeader
        title="Board"
        overline={
          <Touchable
            aria-label={`Project: ${filterName}`}
            hitSlop={{ top: 4, bottom: 24 }}
            style={styles.filter}
            onPress={openProjectFilter}
          >
            <Text
              variant="overline"
              color={colors.accent}
              isFixedSize
              numberOfLines={1}
              style={layout.shrink}
            >
              {filterName}
            </Text>
            <Icon name="chevron-down" size={14} color={colors.accent} />
          </Touchable>
        }
      >
        <WorkspaceSwitcher />
      </TabHeader>
      <Board filter={filter} onAddTask={openQuickAddSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The z-index lets the hit slop extend over the title below.
  filter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: 136, zIndex: 1 },
});

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  useDefaultWorkspace,
  useProjects,
  useWorkspaces,
} from '@/features/workspaces/hooks/useWorkspaceQueries';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import type { ProjectSummary } from '@/shared/types/workspace';
import { formatInteger } from '@/shared/utils/format';

import { ProjectSheet } from './ProjectSheet';
import { WorkspaceDropdown } from './WorkspaceDropdown';

interface ProjectListProps {
  initialWorkspaceId: string | undefined;
}

export function ProjectList({ initialWorkspaceId }: ProjectListProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const [workspaceId, setWorkspaceId] = useState(initialWorkspaceId);
  const defaultWorkspace = useDefaultWorkspace();
  const workspace = useWorkspaces().find(({ id }) => id === workspaceId) ?? defaultWorkspace;
  const projects = useProjects().filter((project) => project.workspaceId === workspace.id);
  const archivedProjects = projects.filter(({ archived }) => archived);

  const openProject = (project: ProjectSummary): void => {
    if (!project.isInbox)
      return openSheet(<ProjectSheet workspaceId={workspace.id} project={project} />);
    showToastMessage({
      icon: 'lock',
      message: 'The Inbox holds tasks without a project and can’t be changed.',
    });
  };

  const renderProject = (project: ProjectSummary): ReactElement => (
    <ListRow
      key={project.id}
      icon={project.isInbox ? 'inbox' : 'folder'}
      label={project.name}
      value={`${formatInteger(project.openTaskCount)} open`}
      color={colors.swatches[project.color]}
      accessory={project.isInbox ? <Icon name="lock" size={16} /> : undefined}
      onPress={() => openProject(project)}
    />
  );

  return (
    <>
      <View style={layout.row}>
        <WorkspaceDropdown label="Projects of" workspace={workspace} onSelect={setWorkspaceId} />
        <View style={layout.fill} />
        <TextButton
          icon="plus"
          label="New project"
          onPress={() => openSheet(<ProjectSheet workspaceId={workspace.id} />)}
        />
      </View>
      <RowGroup>{projects.filter(({ archived }) => !archived).map(renderProject)}</RowGroup>
      {archivedProjects.length > 0 && (
        <Section title="Archived">
          <RowGroup>{archivedProjects.map(renderProject)}</RowGroup>
        </Section>
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import type { RootScreenProps } from '@/shared/types/navigation';

import { LabelList } from './components/LabelList';
import { ProjectList } from './components/ProjectList';

const SECTIONS = ['projects', 'labels'] as const;
const SECTION_NAMES = { projects: 'Projects', labels: 'Labels' };

export function ProjectsAndLabelsScreen({
  route,
}: RootScreenProps<'ProjectsAndLabels'>): ReactElement {
  const [section, setSection] = useState(route.params?.section ?? 'projects');
  return (
    <StackScreen title="Projects and labels">
      <SegmentedControl
        label="Show"
        values={SECTIONS}
        valueLabels={SECTION_NAMES}
        selectedValue={section}
        onSelect={setSection}
      />
      {section === 'projects' ? (
        <ProjectList initialWorkspaceId={route.params?.workspaceId} />
      ) : (
        <LabelList />
      )}
    </StackScreen>
  );
}

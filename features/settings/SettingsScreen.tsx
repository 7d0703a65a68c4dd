import type { ReactElement } from 'react';

import { useWorkspaceOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { useTheme } from '@/shared/hooks/useTheme';
import type { RootScreenProps } from '@/shared/types/navigation';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { swatches } = useTheme().colors;
  const workspaceCount = useWorkspaceOptions().length;
  return (
    <StackScreen title="Settings">
      <Section title="Planning">
        <RowGroup>
          <ListRow
            icon="layers"
            label="Workspaces"
            value={String(workspaceCount)}
            onPress={() => navigation.navigate('Workspaces')}
          />
          <ListRow
            icon="folder"
            label="Projects and labels"
            color={swatches.blue}
            onPress={() => navigation.navigate('ProjectsAndLabels')}
          />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWorkspaceSummaries } from '@/services/workspaces/workspace.service';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressDialog } from '@/shared/components/overlays/ProgressDialog';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { getTintStyle } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';

import { WorkspaceCard } from './components/WorkspaceCard';
import { WorkspaceSheet } from './components/WorkspaceSheet';
import { useWorkspaceMenu } from './hooks/useWorkspaceMenu';

export function WorkspacesScreen(): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const { openWorkspaceMenu, progressMessage } = useWorkspaceMenu();
  const today = useToday();
  const workspaces = useServiceQuery('workspaceSummaries', listWorkspaceSummaries, today);
  const activeWorkspaces = workspaces.filter(({ archived }) => !archived);
  const archivedWorkspaces = workspaces.filter(({ archived }) => archived);

  return (
    <StackScreen title="Workspaces">
      <Text isMuted>One for each client or company. Each has its own projects and task keys.</Text>
      <View style={styles.grid}>
        {activeWorkspaces.map((workspace) => (
          <View key={workspace.id} style={styles.cell}>
            <WorkspaceCard workspace={workspace} onPress={() => openWorkspaceMenu(workspace)} />
          </View>
        ))}
        <View style={styles.cell}>
          <Touchable
            aria-label="New workspace"
            style={[layout.center, styles.newCard, { borderColor: colors.outline }]}
            onPress={() => openSheet(<WorkspaceSheet />)}
          >
            <View style={[layout.center, styles.newIcon, getTintStyle(colors.accent)]}>
              <Icon name="plus" color={colors.accent} />
            </View>
            <Text variant="label" color={colors.accent} isCentered>
              New workspace
            </Text>
          </Touchable>
        </View>
      </View>
      {archivedWorkspaces.length > 0 && (
        <Section title="Archived">
          <RowGroup>
            {archivedWorkspaces.map((workspace) => (
              <ListRow
                key={workspace.id}
                icon="archive"
                label={workspace.name}
                value={workspace.prefix}
                color={colors.swatches[workspace.color]}
                onPress={() => openWorkspaceMenu(workspace)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <ProgressDialog message={progressMessage} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginHorizontal: -6 },
  cell: { width: '50%', paddingHorizontal: 6 },
  newCard: {
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: 172,
    padding: spacing.sm,
    marginTop: 11,
    borderRadius: radii.largeCard,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  newIcon: { width: 40, height: 40, borderRadius: radii.full },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ExportSheet } from '@/features/common/components/ExportSheet';
import { useLongOperation } from '@/features/common/hooks/useLongOperation';
import { useDataReplacement } from '@/features/settings/hooks/useDataReplacement';
import { createBackupFile } from '@/services/backup/backup-writer';
import { deleteAllData, pickBackup } from '@/services/backup/data-management.service';
import { getLoggedMinutes } from '@/services/tasks/time-log.service';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressDialog } from '@/shared/components/overlays/ProgressDialog';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatMinutes } from '@/shared/utils/format';

const PRIVACY_TEXT =
  'Noonmark sends nothing anywhere. Your data is on this phone, and an export is how to keep a copy.';
const ICLOUD_TEXT = 'Your phone’s own iCloud backup, if it is on, includes Noonmark’s data.';

export function DataSection(): ReactElement {
  const { swatches } = useTheme().colors;
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { openSheet, openDialog } = useOverlays();
  const { progressMessage, requestReplacement } = useDataReplacement();
  const { runningName, runOperation } = useLongOperation();

  const openExportSheet = (): void =>
    openSheet(
      <ExportSheet title="Export JSON" createFile={createBackupFile}>
        <Text isMuted>
          One file with all your workspaces, tasks, time, habits and settings. It isn’t encrypted,
          so keep it somewhere private, away from this phone.
        </Text>
      </ExportSheet>,
    );

  const deleteEverything = (): void =>
    runOperation('Deleting your data…', deleteAllData, {
      failureMessage: 'Not everything could be deleted.',
      onSuccess: () => navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] }),
    });

  const confirmDeletion = (): void =>
    openDialog({
      title: 'Delete all data?',
      message: `This deletes every workspace, task and habit, ${formatMinutes(getLoggedMinutes(dependencies, null))} of logged time and the automatic backups. Only a file that you exported can bring them back.`,
      actions: [
        { label: 'Delete everything', isDestructive: true, onPress: deleteEverything },
        { label: 'Export first', onPress: openExportSheet },
      ],
    });

  return (
    <>
      <Section title="Your data">
        <RowGroup>
          <ListRow icon="upload" label="Export JSON" onPress={openExportSheet} />
          <ListRow
            icon="download"
            label="Import JSON"
            color={swatches.blue}
            onPress={() => requestReplacement(pickBackup, 'import')}
          />
          <ListRow
            icon="rotate-ccw"
            label="Automatic backups"
            color={swatches.violet}
            onPress={() => navigation.navigate('AutomaticBackups')}
          />
        </RowGroup>
        <Text variant="metadata" weight="regular" isMuted>
          {Platform.OS === 'ios' ? `${PRIVACY_TEXT} ${ICLOUD_TEXT}` : PRIVACY_TEXT}
        </Text>
      </Section>
      <RowGroup>
        <ListRow icon="trash-2" label="Delete all data" isDestructive onPress={confirmDeletion} />
      </RowGroup>
      <ProgressDialog message={progressMessage ?? runningName} />
    </>
  );
}

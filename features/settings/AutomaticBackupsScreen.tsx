import type { ReactElement } from 'react';

import {
  listAutomaticBackups,
  type BackupReason,
} from '@/services/backup/automatic-backup.service';
import { readAutomaticBackup } from '@/services/backup/data-management.service';
import { EmptyView } from '@/shared/components/EmptyView';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressDialog } from '@/shared/components/overlays/ProgressDialog';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { useInstantFormatter } from '@/shared/hooks/useClock';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

import { useDataReplacement } from './hooks/useDataReplacement';

const EXPLANATION =
  'Noonmark saves a copy on this phone before each import, restore and workspace deletion, and keeps the newest five.';

const REASON_DESCRIPTIONS: Record<BackupReason, string> = {
  import: 'Before an import',
  restore: 'Before a restore',
  workspace: 'Before a workspace was deleted',
};

export function AutomaticBackupsScreen(): ReactElement {
  const formatInstant = useInstantFormatter();
  const backups = useServiceQuery('automaticBackups', listAutomaticBackups);
  const { progressMessage, requestReplacement } = useDataReplacement();

  return (
    <StackScreen title="Automatic backups">
      {backups.length === 0 ? (
        <EmptyView motif="box" title="No backups yet" message={EXPLANATION} />
      ) : (
        <>
          <Text isMuted>{`${EXPLANATION} Tap one to restore it.`}</Text>
          <RowGroup>
            {backups.map(({ fileName, createdAt, reason }) => (
              <ListRow
                key={fileName}
                icon="rotate-ccw"
                label={formatInstant(createdAt)}
                description={REASON_DESCRIPTIONS[reason]}
                onPress={() =>
                  requestReplacement(
                    (dependencies) => readAutomaticBackup(dependencies, fileName),
                    'restore',
                  )
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <ProgressDialog message={progressMessage} />
    </StackScreen>
  );
}

import { selectSnapshot } from '@/repositories/snapshot.repository';
import { selectTimer } from '@/repositories/timer.repository';
import type { Dependencies } from '@/shared/types/dependencies';
import type { ExportFile } from '@/shared/types/files';
import { toLocalDate } from '@/shared/utils/dates';

import { ALL_WORKSPACES_ID, BACKUP_FORMAT_VERSION } from './backup-schema';

export function serializeBackup({ database, clock }: Dependencies): string {
  const { settings, ...collections } = selectSnapshot(database);
  return JSON.stringify({
    version: BACKUP_FORMAT_VERSION,
    exportedAt: clock.getNow().toISOString(),
    ...collections,
    timerState: selectTimer(database),
    settings: {
      ...settings,
      selectedWorkspaceId: settings.selectedWorkspaceId ?? ALL_WORKSPACES_ID,
    },
  });
}

export function createBackupFile(dependencies: Dependencies): ExportFile {
  return {
    baseName: `noonmark-backup-${toLocalDate(dependencies.clock.getNow())}`,
    type: 'json',
    content: serializeBackup(dependencies),
  };
}

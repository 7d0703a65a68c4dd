import type { Dependencies } from '@/shared/types/dependencies';
import type { Instant } from '@/shared/types/time';

import { serializeBackup } from './backup-writer';

const KEPT_BACKUP_COUNT = 5;
const FILE_NAME_PATTERN = /^(\d+)-(\d+)-(import|restore|workspace)\.json$/;

/** The action that followed the backup; `workspace` is a workspace deletion. */
export type BackupReason = 'import' | 'restore' | 'workspace';

export interface AutomaticBackup {
  fileName: string;
  /** Orders the backups even if the clock was set back between two of them. */
  sequenceNumber: number;
  createdAt: Instant;
  reason: BackupReason;
}

/** Newest first. */
export function listAutomaticBackups({ backupStore }: Dependencies): AutomaticBackup[] {
  return backupStore
    .listFileNames()
    .flatMap((fileName) => {
      const [, sequenceNumber, createdAtMs, reason] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (!reason) return [];
      return {
        fileName,
        sequenceNumber: Number(sequenceNumber),
        createdAt: new Date(Number(createdAtMs)).toISOString(),
        reason: reason as BackupReason,
      };
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Runs `action` only after the backup is written, and removes old backups only after `action`. */
export async function runWithAutomaticBackup(
  dependencies: Dependencies,
  reason: BackupReason,
  action: () => void,
): Promise<void> {
  const { backupStore, clock, logger } = dependencies;
  const sequenceNumber = (listAutomaticBackups(dependencies)[0]?.sequenceNumber ?? 0) + 1;
  await backupStore.writeFile(
    `${sequenceNumber}-${clock.getNow().getTime()}-${reason}.json`,
    serializeBackup(dependencies),
  );

  action();

  try {
    for (const { fileName } of listAutomaticBackups(dependencies).slice(KEPT_BACKUP_COUNT))
      backupStore.deleteFile(fileName);
  } catch (error) {
    // The action has succeeded and must not be reported as failed. The next backup tries again.
    logger.logError('removal of old automatic backups failed', error);
  }
}

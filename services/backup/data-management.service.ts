import {
  deleteAllRows,
  insertSnapshot,
  truncateWriteAheadLog,
} from '@/repositories/snapshot.repository';
import { runTransaction } from '@/repositories/transaction';
import { createInitialData } from '@/services/launch.service';
import { getHabitNotificationIds } from '@/services/notifications/requests';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { deleteWorkspace } from '@/services/workspaces/workspace.service';
import type { Dependencies } from '@/shared/types/dependencies';

import { runWithAutomaticBackup } from './automatic-backup.service';
import { parseBackup, refuseFile } from './backup-reader';
import type { Backup } from './backup-schema';

const MAX_FILE_MEGABYTES = 100;

/** Asks the user for a file and validates it. Resolves to null if the user cancels. */
export async function pickBackup({ fileTransfer }: Dependencies): Promise<Backup | null> {
  const file = await fileTransfer.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_FILE_MEGABYTES * 1024 * 1024)
    refuseFile(`It is larger than ${MAX_FILE_MEGABYTES} MB.`);
  return parseBackup(await file.readBytes());
}

export async function readAutomaticBackup(
  { backupStore }: Dependencies,
  fileName: string,
): Promise<Backup> {
  return parseBackup(await backupStore.readFile(fileName));
}

/** Replaces every record in one transaction and leaves the timer idle. */
export function replaceAllData(
  dependencies: Dependencies,
  backup: Backup,
  reason: 'import' | 'restore',
): Promise<void> {
  const { database } = dependencies;
  const habits = backup.habits.map((habit) => ({
    ...habit,
    notificationIds: getHabitNotificationIds(habit),
  }));

  return runWithAutomaticBackup(dependencies, reason, () =>
    runTransaction(database, () => {
      deleteAllRows(database);
      insertSnapshot(database, { ...backup, habits });
      carryOverTasks(dependencies);
    }),
  );
}

export function deleteWorkspaceWithBackup(
  dependencies: Dependencies,
  workspaceId: string,
): Promise<void> {
  return runWithAutomaticBackup(dependencies, 'workspace', () =>
    deleteWorkspace(dependencies, workspaceId),
  );
}

/** Returns the app to its first launch, leaving no copy of the data on the device. */
export async function deleteAllData(dependencies: Dependencies): Promise<void> {
  const { database, backupStore, fileTransfer, notifier } = dependencies;
  // The database is last, so a failure in an earlier step leaves the screens showing true data.
  await notifier.dismissDelivered();
  fileTransfer.deleteCachedFiles();
  for (const fileName of backupStore.listFileNames()) backupStore.deleteFile(fileName);

  runTransaction(database, () => {
    deleteAllRows(database);
    createInitialData(dependencies);
  });
  truncateWriteAheadLog(database);
}

import { Directory, File, Paths } from 'expo-file-system';

import type { BackupStore } from '@/shared/types/files';

const BACKUP_DIRECTORY = 'Backups';

export const backupStore: BackupStore = {
  listFileNames: () => {
    const directory = new Directory(Paths.document, BACKUP_DIRECTORY);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readFile: (fileName) => getBackupFile(fileName).bytes(),

  writeFile: async (fileName, content) => {
    // The file gets its name only when it is complete, so an interrupted write is never listed.
    const file = getBackupFile('incomplete.tmp');
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    file.rename(fileName);
  },

  deleteFile: (fileName) => getBackupFile(fileName).delete(),
};

function getBackupFile(fileName: string): File {
  return new File(Paths.document, BACKUP_DIRECTORY, fileName);
}

import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/shared/types/dependencies';
import { createDatabase } from '@/shared/utils/database';

const DATABASE_NAME = 'noonmark.db';

/** expo-sqlite caches connections by name, so a second call returns the same connection. */
export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_NAME);
  // secure_delete overwrites deleted rows, so they cannot be recovered from the file.
  connection.execSync('pragma journal_mode = wal; pragma secure_delete = on;');

  return createDatabase((source, parameters) => {
    const statement = connection.prepareSync(source);
    try {
      return statement.executeForRawResultSync(parameters).getAllSync();
    } finally {
      statement.finalizeSync();
    }
  });
}

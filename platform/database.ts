import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Database } from '@/shared/types/dependencies';

const DATABASE_NAME = 'noonmark.db';

type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/** expo-sqlite caches connections by name, so a second call returns the same connection. */
export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_NAME);
  // secure_delete overwrites deleted rows, so they cannot be recovered from the file.
  connection.execSync('pragma journal_mode = wal; pragma secure_delete = on;');

  // Drizzle's Expo driver calls only prepareSync and never finalizes a statement. This client
  // prepares and finalizes one for each execution.
  const client = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runStatement(connection, source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runStatement(connection, source, (statement) =>
          statement.executeForRawResultSync(parameters),
        ),
    }),
  };
  return drizzle(client as unknown as SQLiteDatabase);
}

function runStatement(
  connection: SQLiteDatabase,
  source: string,
  execute: (statement: SQLiteStatement) => StatementResult,
): StatementResult {
  const statement = connection.prepareSync(source);
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

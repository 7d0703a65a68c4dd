import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/shared/types/dependencies';

type SqlParameters = (string | number | null)[];

/** Prepares one statement, runs it to completion, finalizes it and returns its rows as arrays. */
type RunStatement = (source: string, parameters: SqlParameters) => unknown[];

/**
 * Builds Drizzle's Expo driver on `runStatement`. Given a connection, that driver would prepare
 * statements and never finalize them.
 */
export function createDatabase(runStatement: RunStatement): Database {
  const client = {
    prepareSync: (source: string) => {
      const executeStatement = (parameters: SqlParameters): { getAllSync: () => unknown[] } => {
        const rows = runStatement(source, parameters);
        return { getAllSync: () => rows };
      };
      return { executeSync: executeStatement, executeForRawResultSync: executeStatement };
    },
  };
  return drizzle(client as unknown as SQLiteDatabase);
}

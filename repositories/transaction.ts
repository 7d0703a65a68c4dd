import { sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';

/**
 * Runs the synchronous `operation` atomically. Calls can nest, so one service can call another:
 * the outermost savepoint is the transaction.
 */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  database.run(sql`savepoint operation`);
  try {
    const result = operation();
    database.run(sql`release operation`);
    return result;
  } catch (error) {
    rollBackSavepoint(database, error);
    throw error;
  }
}

function rollBackSavepoint(database: Database, cause: unknown): void {
  try {
    database.run(sql`rollback to operation`);
    database.run(sql`release operation`);
  } catch (rollbackError) {
    // After SQLITE_FULL or an I/O error, SQLite has already rolled back and dropped the savepoint.
    throw new AggregateError([rollbackError], 'savepoint rollback failed', { cause });
  }
}

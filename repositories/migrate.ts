import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '@/shared/types/dependencies';

import migrations from './migrations/migrations';

/** Applies the pending migrations in one transaction. A failure leaves the database unchanged. */
export async function migrateDatabase(database: Database): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  database.run(sql`pragma foreign_keys = off`);
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`pragma foreign_keys = on`);
  // Up to 32 MB. With the default 2 MB, a search of a long history reads the whole file each time.
  database.run(sql`pragma cache_size = -32000`);
}

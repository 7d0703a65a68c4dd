import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '@/shared/types/dependencies';
import { createDatabase } from '@/shared/utils/database';

export interface MemoryDatabase {
  database: Database;
  connection: SqlJsDatabase;
}

/** Opens real SQLite, compiled to WebAssembly, on `fileBytes` or on an empty file. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<MemoryDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(fileBytes);
  const database = createDatabase(
    (source, parameters) => connection.exec(source, parameters)[0]?.values ?? [],
  );
  return { database, connection };
}

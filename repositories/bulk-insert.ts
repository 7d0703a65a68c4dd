import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/shared/types/dependencies';

const BATCH_ROW_COUNT = 200;

/**
 * Inserts many rows. Each batch is bound as one JSON value that SQLite unpacks, which avoids
 * building SQL and crossing the native boundary for every row.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  const fieldNames = Object.keys(getTableColumns(table));
  const selectedValues = sql.raw(
    fieldNames.map((_, fieldIndex) => `value ->> ${fieldIndex}`).join(', '),
  );

  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows
      .slice(startIndex, startIndex + BATCH_ROW_COUNT)
      .map((row: Record<string, unknown>) => fieldNames.map((fieldName) => row[fieldName]));
    database
      .insert(table)
      .select(sql`select ${selectedValues} from json_each(${JSON.stringify(batch)})`)
      .run();
  }
}

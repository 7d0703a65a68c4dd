import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Aggregates the selected rows into one JSON array. For hundreds of rows, one JSON.parse is several
 * times faster than mapping each value through the driver. Supports text and integer fields.
 */
export function aggregateRows<Row>(fields: Record<keyof Row, SQLWrapper>, order?: SQL): SQL<Row[]> {
  const pairs = Object.entries<SQLWrapper>(fields).map(([name, value]) => sql`${name}, ${value}`);
  return sql`json_group_array(json_object(${sql.join(pairs, sql`, `)}) ${order && sql`order by ${order}`})`.mapWith(
    (json: string) => JSON.parse(json) as Row[],
  );
}

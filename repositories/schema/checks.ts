// Expressions for CHECK constraints. SQLite allows no bound parameters there, so the constant
// arguments are written as literals. A NULL value passes each of them.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export function isOneOf(value: SQLWrapper, options: readonly string[]): SQL {
  return sql`${value} in (${sql.raw(options.map((option) => `'${option}'`).join(', '))})`;
}

export function isInRange(value: SQLWrapper, minimum: number, maximum: number): SQL {
  return sql`${value} between ${sql.raw(`${minimum} and ${maximum}`)}`;
}

export function hasLength(value: SQLWrapper, minimum: number, maximum: number): SQL {
  return isInRange(sql`length(${value})`, minimum, maximum);
}

export function isLocalDate(value: SQLWrapper): SQL {
  // The modifier makes date() normalize 31 February to 3 March, which fails the comparison.
  return sql`${value} is date(${value}, '+0 days')`;
}

export function isLocalTime(value: SQLWrapper): SQL {
  return sql`${value} glob '[0-2][0-9]:[0-5][0-9]' and ${value} < '24:00'`;
}

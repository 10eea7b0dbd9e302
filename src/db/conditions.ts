import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column in (values)` with one bound parameter, so that the number of values has no limit. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Counts the rows of a group that meet `condition`. */
export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

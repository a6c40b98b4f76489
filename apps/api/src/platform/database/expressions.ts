import { sql, type RawBuilder } from 'kysely';

/** Like `in`, but with one parameter however long the list is, and an empty list is allowed. */
export function isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean> {
  // PostgreSQL would plan a list of one afresh each time, as it expects a list to hold ten.
  if (values.length === 1) return sql<boolean>`${sql.ref(column)} = ${values[0]}`;
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

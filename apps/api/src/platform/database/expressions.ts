import { sql, type RawBuilder } from 'kysely';

/** Like `in`, but with one parameter however long the list is, and an empty list is allowed. */
export function isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

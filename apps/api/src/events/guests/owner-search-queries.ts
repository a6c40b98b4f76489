import { sql, type RawBuilder } from 'kysely';

/** Lower case and without accents, so that "jose" finds José. */
function plain(text: unknown): RawBuilder<string> {
  return sql`lower(regexp_replace(normalize(${text}, nfkd), '[\u0300-\u036f''’]', '', 'g'))`;
}

/** True of the `users` who have the text in their name, or in the name of a visible dog. */
export function ownerMatches(text: string): RawBuilder<boolean> {
  if (text === '') return sql`true`;

  const isIn = (column: string): RawBuilder<boolean> =>
    sql`strpos(${plain(sql.ref(column))}, ${plain(text)}) > 0`;
  return sql`(${isIn('users.display_name')} or (
    select bool_or(${isIn('dogs.name')}) from dogs where owner_id = users.id and listed
  ))`;
}

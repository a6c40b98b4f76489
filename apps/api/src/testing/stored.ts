import { readdir } from 'node:fs/promises';

/** The name of every table, in any schema, with a row that holds the text. */
export async function tablesHolding({ context: { pool } }, text) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} as t where t::text ilike $1`,
  );
  const { rows } = await pool.query(searches.join(' union '), [`%${text}%`]);
  return rows.map(({ name }) => name.replace('public.', '')).sort();
}

/** Those of the keys that have a file of any size on disk. */
export async function photosOnDisk({ context: { settings } }, keys) {
  const files = await readdir(settings.MEDIA_DIR, { recursive: true });
  return keys.filter((key) => files.some((file) => file.includes(key)));
}

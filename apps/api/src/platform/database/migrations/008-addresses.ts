import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table addresses (
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      number text collate "C" not null,
      street text not null,
      -- The street in standard spelling, and the one word of it that it is filed under.
      street_key text collate "C" not null,
      keyword text collate "C" not null,
      -- Each of these is empty where the file left it out.
      town text not null,
      state text not null,
      postcode text not null
    );
    -- Serves the search, and makes the apartments of a building one address.
    create unique index addresses_door on addresses (
      number, keyword, street_key, round(lat * 100), round(lng * 100)
    );
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table news_items (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      source text not null,
      url text not null unique,
      image_url text,
      published_at timestamptz(3) not null,
      last_in_feed_at timestamptz(3) not null
    );
    create index news_items_newest on news_items (published_at, id);

    -- One headline on one day is one article, whichever link or feed it came by.
    create unique index news_items_once
      on news_items (lower(title), date(published_at at time zone 'UTC'));
  `.execute(db);
}

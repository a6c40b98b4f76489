import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table news_items (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      source text not null,
      url text not null unique,
      image_url text,
      published_at timestamptz(3) not null
    );
    create index news_items_newest on news_items (published_at, id);
  `.execute(db);
}

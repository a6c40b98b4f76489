import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table offers (
      id uuid primary key default gen_random_uuid(),
      partner_id uuid not null references partners,
      created_by uuid references users on delete set null,
      title text not null check (char_length(title) between 1 and 1280),
      body text not null check (char_length(body) between 1 and 8000),
      code text check (char_length(code) between 1 and 640),
      link text,
      starts_at timestamptz(3) not null,
      ends_at timestamptz(3) not null,
      announced boolean not null default false,
      check (ends_at > starts_at)
    );
    create index offers_ending on offers (ends_at);
    create index offers_partner on offers (partner_id, starts_at, id);
    create index offers_creator on offers (created_by);

    create index users_wanting_offers on users (id) where notify_offers;
  `.execute(db);
}

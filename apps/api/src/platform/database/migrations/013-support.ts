import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type ticket_category as enum ('feedback', 'suggestion', 'issue');
    create type ticket_status as enum ('open', 'answered', 'closed');

    create table tickets (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      category ticket_category not null,
      message text not null check (char_length(message) between 1 and 32000),
      status ticket_status not null default 'open',
      reply text check (char_length(reply) between 1 and 32000),
      created_at timestamptz(3) not null
    );
    create index tickets_user on tickets (user_id, created_at, id);
    create index tickets_status on tickets (status, created_at, id);
    create index tickets_newest on tickets (created_at, id);
  `.execute(db);
}

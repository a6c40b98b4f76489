import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_blocked on blocks (blocked_id, blocker_id);

    create type flag_target_type as enum ('dog', 'place', 'event', 'report', 'user');
    create type flag_status as enum ('open', 'actioned', 'dismissed');

    create table flags (
      id uuid primary key default gen_random_uuid(),
      target_type flag_target_type not null,
      target_id uuid not null,
      reporter_id uuid references users on delete set null,
      reason text not null,
      status flag_status not null default 'open',
      created_at timestamptz(3) not null
    );
    create unique index flags_one_open on flags (target_type, target_id, reporter_id)
      where status = 'open';
    create index flags_reporter on flags (reporter_id);
  `.execute(db);
}

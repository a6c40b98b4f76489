import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type report_type as enum ('lost', 'found');
    create type report_status as enum ('open', 'resolved', 'removed');

    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid not null references users on delete cascade,
      type report_type not null,
      dog_id uuid references dogs on delete set null,
      photo_key uuid not null references photos,
      description text not null check (char_length(description) between 1 and 8000),
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      last_seen_at timestamptz(3) not null,
      contact_text text check (char_length(contact_text) <= 1600),
      status report_status not null default 'open',
      alerted boolean not null default false,
      expires_at timestamptz(3) not null,
      created_at timestamptz(3) not null
    );
    create index reports_open on reports (lat, lng) include (expires_at, created_at, id)
      where status = 'open';
    create index reports_reporter on reports (reporter_id);
    create index reports_dog on reports (dog_id) where dog_id is not null;
    create index reports_photo on reports (photo_key);
    create index reports_to_alert on reports (created_at) where status = 'open' and not alerted;

    -- An alert finds its recipients by either point.
    create index users_home_point on users (home_lat, home_lng);
    create index users_last_point on users (last_lat, last_lng) where last_lat is not null;
  `.execute(db);
}

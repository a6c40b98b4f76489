import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type user_role as enum ('owner', 'staff', 'partner');

    create table partners (
      id uuid primary key default gen_random_uuid(),
      name text not null check (char_length(name) between 1 and 1000),
      description text not null default '',
      website text,
      logo_key uuid,
      is_operator boolean not null default false
    );
    create unique index partners_name on partners (lower(name));
    create unique index partners_one_operator on partners (is_operator) where is_operator;

    create table users (
      id uuid primary key default gen_random_uuid(),
      provider_sub text not null unique,
      display_name text not null default '' check (char_length(display_name) <= 800),
      home_city text,
      home_lat float8 check (home_lat between -90 and 90),
      home_lng float8 check (home_lng between -180 and 180),
      last_lat float8 check (last_lat between -90 and 90),
      last_lng float8 check (last_lng between -180 and 180),
      last_point_at timestamptz(3),
      public_lat float8,
      public_lng float8,
      time_zone text not null default 'UTC',
      radius_km float8 not null default 10 check (radius_km between 1 and 50),
      role user_role not null default 'owner',
      partner_id uuid references partners,
      notify_wags boolean not null default true,
      notify_messages boolean not null default true,
      notify_events boolean not null default true,
      notify_alerts boolean not null default true,
      notify_offers boolean not null default false,
      push_id text,
      has_added_dog boolean not null default false,
      suspension_reason text,
      created_at timestamptz(3) not null,
      check (num_nulls(home_lat, home_lng) in (0, 2)),
      check (num_nulls(last_lat, last_lng, last_point_at) in (0, 3)),
      check ((role = 'owner') = (partner_id is null))
    );
    create index users_last_point_at on users (last_point_at) where last_point_at is not null;
    create index users_partner on users (partner_id) where partner_id is not null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz(3) not null
    );
    create index sessions_user on sessions (user_id);

    create table receipts (
      -- Checked at commit, since an early lock on the owner would deadlock with their deletion.
      user_id uuid not null references users on delete cascade deferrable initially deferred,
      key uuid not null,
      request_hash text not null,
      reply jsonb,
      created_at timestamptz(3) not null,
      primary key (user_id, key)
    );
  `.execute(db);
}

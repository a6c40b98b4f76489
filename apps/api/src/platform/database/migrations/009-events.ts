import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type event_visibility as enum ('public', 'private');
    create type rsvp_response as enum ('pending', 'going', 'maybe', 'no');

    create table events (
      id uuid primary key default gen_random_uuid(),
      host_id uuid references users on delete set null,
      -- Set on an official event, which belongs to the partner rather than to its host.
      partner_id uuid references partners,
      title text not null check (char_length(title) between 1 and 1280),
      description text not null default '' check (char_length(description) <= 16000),
      starts_at timestamptz(3) not null,
      ends_at timestamptz(3) not null,
      time_zone text not null,
      place_id uuid references places on delete set null,
      venue_name text,
      address text not null,
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      visibility event_visibility not null,
      capacity integer not null check (capacity between 2 and 200),
      cover_key uuid references photos,
      link text,
      cancelled_at timestamptz(3),
      removed_at timestamptz(3),
      created_at timestamptz(3) not null,
      check (ends_at > starts_at),
      check (partner_id is null or visibility = 'public')
    );
    create index events_host on events (host_id);
    create index events_cover on events (cover_key) where cover_key is not null;

    create table event_guests (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      invited_by uuid references users on delete set null,
      response rsvp_response not null default 'pending',
      updated_at timestamptz(3) not null,
      primary key (event_id, user_id)
    );
    create index event_guests_user on event_guests (user_id);
    create index event_guests_inviter on event_guests (invited_by);
  `.execute(db);
}

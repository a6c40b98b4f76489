import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type event_visibility as enum ('public', 'private');
    -- In the order of a guest list. A removed guest keeps a row, so that they cannot rejoin.
    create type rsvp_response as enum ('going', 'maybe', 'waitlisted', 'pending', 'no', 'removed');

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
      -- The venue is copied from the place, so that it outlives the place.
      place_id uuid references places on delete set null,
      venue_name text,
      address text not null,
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      visibility event_visibility not null,
      capacity integer not null check (capacity between 2 and 200),
      cover_key uuid references photos,
      link text,
      invite_code text unique,
      -- Counts edits, so that a calendar replaces its older copy.
      revision integer not null default 0,
      -- Null once the reminder has gone out, or when none is due.
      remind_at timestamptz(3),
      cancelled_at timestamptz(3),
      removed_at timestamptz(3),
      created_at timestamptz(3) not null,
      check (ends_at > starts_at),
      check (partner_id is null or visibility = 'public')
    );
    create index events_discover on events (lat, lng, ends_at) include (starts_at, partner_id, id)
      where visibility = 'public' and cancelled_at is null and removed_at is null;
    create index events_host on events (host_id);
    create index events_partner on events (partner_id, ends_at) include (starts_at, cancelled_at, id)
      where partner_id is not null;
    create index events_place on events (place_id, ends_at) where place_id is not null;
    create index events_cover on events (cover_key) where cover_key is not null;
    create index events_reminder on events (remind_at) where remind_at is not null;

    create table event_guests (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      invited_by uuid references users on delete set null,
      response rsvp_response not null default 'pending',
      -- Drawn again whenever the response changes. It is the order of the waitlist.
      turn serial,
      -- Null stands for all of the guest's visible dogs.
      dog_ids uuid[],
      checked_in boolean not null default false,
      updated_at timestamptz(3) not null,
      primary key (event_id, user_id)
    );
    create index event_guests_in_order on event_guests (event_id, response, turn);
    create index event_guests_user on event_guests (user_id);
    create index event_guests_inviter on event_guests (invited_by);

    create table event_announcements (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events on delete cascade,
      text text not null check (char_length(text) between 1 and 8000),
      created_at timestamptz(3) not null
    );
    create index event_announcements_event on event_announcements (event_id, created_at, id);

    -- An owner's new link replaces their last, so expired ones do not pile up.
    create table calendar_links (
      user_id uuid primary key references users on delete cascade,
      event_id uuid not null references events on delete cascade,
      code uuid not null unique,
      expires_at timestamptz(3) not null
    );
    create index calendar_links_event on calendar_links (event_id);
  `.execute(db);
}

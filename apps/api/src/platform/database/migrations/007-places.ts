import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type place_category as enum (
      'restaurant', 'bar', 'hotel', 'park', 'cafe', 'store', 'vet', 'other'
    );
    create type place_status as enum ('pending', 'verified', 'removed');

    create table places (
      id uuid primary key default gen_random_uuid(),
      name text not null check (char_length(name) between 1 and 1600),
      category place_category not null,
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      address text not null default '',
      policy text not null default '' check (char_length(policy) <= 8000),
      amenities text[] not null default '{}' check (amenities <@ array[
        'water_bowls', 'treats', 'indoor_allowed', 'patio', 'off_leash_area', 'fenced', 'waste_bags'
      ]),
      -- Every start of each word in the name, kind, address and town, in standard spelling.
      word_starts tsvector not null default '',
      status place_status not null default 'pending',
      open_flags integer not null default 0,
      listed boolean not null generated always as (status <> 'removed' and open_flags < 3) stored,
      added_by uuid references users on delete set null,
      -- The credit that an imported place's source is owed.
      source_credit text,
      confirmed_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    create index places_on_map on places (lat, lng) include (listed, category, amenities, id);
    create index places_words on places using gin (word_starts);
    create index places_author on places (added_by) where added_by is not null;
    create index places_pending on places ((source_credit is not null), created_at, id)
      where status = 'pending';

    -- Each place as its file described it, so that a later import knows it after any edit.
    create table place_imports (
      place_id uuid not null references places on delete cascade,
      name text not null,
      category place_category not null,
      lat float8 not null,
      lng float8 not null,
      -- How far its outline reached from that point, or zero if it had none.
      reach_km float8 not null
    );
    create index place_imports_point on place_imports (lat, lng);
    create unique index place_imports_place on place_imports (place_id, lat, lng);

    create table place_confirmations (
      place_id uuid not null references places on delete cascade,
      user_id uuid not null references users on delete cascade,
      confirmed_at timestamptz(3) not null,
      primary key (place_id, user_id)
    );
    create index place_confirmations_user on place_confirmations (user_id);

    create type suggested_edit_status as enum ('open', 'accepted', 'declined', 'replaced');

    create table suggested_edits (
      id uuid primary key default gen_random_uuid(),
      place_id uuid not null references places on delete cascade,
      author_id uuid not null references users on delete cascade,
      -- Null where the author changed nothing, so that accepting undoes no later edit.
      policy text,
      amenities text[],
      status suggested_edit_status not null default 'open',
      created_at timestamptz(3) not null,
      check (num_nonnulls(policy, amenities) > 0)
    );
    create unique index suggested_edits_one_open on suggested_edits (place_id, author_id)
      where status = 'open';
    create index suggested_edits_queue on suggested_edits (created_at, id) where status = 'open';
    create index suggested_edits_author on suggested_edits (author_id);

    -- Adding and subtracting stays right when flags arrive at once, where a recount would not.
    create function count_open_place_flags() returns trigger language plpgsql as $$
    begin
      if old.target_type = 'place' and old.status = 'open' and old.reporter_id is not null then
        update places set open_flags = open_flags - 1 where id = old.target_id;
      end if;
      if new.target_type = 'place' and new.status = 'open' and new.reporter_id is not null then
        update places set open_flags = open_flags + 1 where id = new.target_id;
      end if;
      return null;
    end $$;
    create trigger count_open_place_flags after insert or update or delete on flags
      for each row execute function count_open_place_flags();
  `.execute(db);
}

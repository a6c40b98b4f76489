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
      status place_status not null default 'pending',
      open_flags integer not null default 0,
      listed boolean not null generated always as (status <> 'removed' and open_flags < 3) stored,
      added_by uuid references users on delete set null,
      -- The credit that an imported place's source is owed.
      source_credit text,
      created_at timestamptz(3) not null
    );
    create index places_on_map on places (lat, lng) where listed;
    create index places_author on places (added_by) where added_by is not null;
  `.execute(db);
}

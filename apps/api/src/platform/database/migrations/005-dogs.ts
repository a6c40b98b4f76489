import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type dog_sex as enum ('female', 'male');
    create type dog_size as enum ('small', 'medium', 'large', 'giant');
    create type dog_energy as enum ('low', 'medium', 'high');

    create table dogs (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      name text not null check (char_length(name) between 1 and 480),
      breed text not null default '' check (char_length(breed) <= 960),
      birth_date date,
      sex dog_sex not null,
      size dog_size not null,
      energy dog_energy not null,
      bio text not null default '' check (char_length(bio) <= 4800),
      photo_keys uuid[] not null check (cardinality(photo_keys) between 1 and 6),
      visible boolean not null default true,
      lat float8,
      lng float8,
      owner_suspended boolean not null default false,
      listed boolean not null generated always as (visible and not owner_suspended) stored,
      created_at timestamptz(3) not null
    );
    create index dogs_owner on dogs (owner_id, created_at);
    create index dogs_nearby on dogs (lat, lng, id) include (size, energy, owner_id) where listed;

    -- Nearby reads one index, so each dog carries its owner's public point and suspension.
    create function copy_owner_to_new_dog() returns trigger language plpgsql as $$
    begin
      select public_lat, public_lng, suspension_reason is not null
        into new.lat, new.lng, new.owner_suspended
        from users where id = new.owner_id for share;
      return new;
    end $$;
    create trigger copy_owner before insert on dogs
      for each row execute function copy_owner_to_new_dog();

    create function copy_owner_to_dogs() returns trigger language plpgsql as $$
    begin
      update dogs
        set lat = new.public_lat, lng = new.public_lng,
          owner_suspended = new.suspension_reason is not null
        where owner_id = new.id;
      return null;
    end $$;
    create trigger copy_to_dogs after update on users for each row
      when ((old.public_lat, old.public_lng, old.suspension_reason)
        is distinct from (new.public_lat, new.public_lng, new.suspension_reason))
      execute function copy_owner_to_dogs();

    -- A flag may name the owner, and without its dog could not be found when their account goes.
    create function forget_flags_on_dog() returns trigger language plpgsql as $$
    begin
      update flags set reason = '' where target_id = old.id;
      return null;
    end $$;
    create trigger forget_flags after delete on dogs
      for each row execute function forget_flags_on_dog();

    create table wags (
      id uuid primary key default gen_random_uuid(),
      from_dog_id uuid not null references dogs on delete cascade,
      to_dog_id uuid not null references dogs on delete cascade,
      day date not null,
      created_at timestamptz(3) not null,
      unique (from_dog_id, to_dog_id, day),
      check (from_dog_id <> to_dog_id)
    );
    create index wags_received on wags (to_dog_id, from_dog_id);

    -- However a dog leaves the lists, no notification may go on showing its name and photo.
    create function withdraw_wag_notifications() returns trigger language plpgsql as $$
    begin
      delete from notifications where subject_id = old.id and kind in ('wag', 'mutual_wag');
      return null;
    end $$;
    create trigger withdraw_when_unlisted after update on dogs for each row
      when (old.listed and not new.listed) execute function withdraw_wag_notifications();
    create trigger withdraw_when_deleted after delete on dogs for each row
      execute function withdraw_wag_notifications();

    -- A photo that is taken off a dog is served to nobody else, so its wags show the new one.
    create function repicture_wag_notifications() returns trigger language plpgsql as $$
    begin
      update notifications set photo_key = new.photo_keys[1]
        where subject_id = new.id and kind in ('wag', 'mutual_wag');
      return null;
    end $$;
    create trigger repicture after update on dogs for each row
      when (old.photo_keys[1] <> new.photo_keys[1]) execute function repicture_wag_notifications();

    create table matches (
      user_id uuid not null references users on delete cascade,
      day date not null,
      dog_ids uuid[] not null check (cardinality(dog_ids) between 1 and 3),
      primary key (user_id, day)
    );
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      last_seq integer not null default 0,
      created_at timestamptz(3) not null
    );

    create table conversation_members (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      -- Null once the other member has deleted their account.
      other_user_id uuid references users on delete set null,
      read_seq integer not null default 0,
      -- Kept for each member, so that Inbox and its count each read one index.
      unread_count integer not null default 0,
      last_message_at timestamptz(3),
      primary key (conversation_id, user_id),
      unique (user_id, other_user_id),
      check (user_id <> other_user_id)
    );
    create index conversation_members_other on conversation_members (other_user_id);
    create index conversation_members_inbox
      on conversation_members (user_id, last_message_at, conversation_id);
    create index conversation_members_unread on conversation_members (user_id)
      where unread_count > 0;

    create function delete_abandoned_conversation() returns trigger language plpgsql as $$
    begin
      delete from conversations where id = old.conversation_id and not exists (
        select from conversation_members where conversation_id = old.conversation_id
      );
      return null;
    end $$;
    create trigger last_member_left after delete on conversation_members
      for each row execute function delete_abandoned_conversation();

    create table messages (
      id uuid not null default gen_random_uuid(),
      conversation_id uuid not null references conversations on delete cascade,
      seq integer not null check (seq > 0),
      sender_id uuid references users on delete set null,
      client_id uuid not null,
      text text check (char_length(text) between 1 and 32000),
      image_key uuid references photos on delete set null,
      created_at timestamptz(3) not null,
      primary key (conversation_id, seq),
      unique (sender_id, conversation_id, client_id),
      check (text is null or image_key is null)
    );
    create index messages_image on messages (image_key) where image_key is not null;

    -- The only messages that staff can read: those a member sent along with a flag.
    create table flagged_messages (
      flag_id uuid not null references flags on delete cascade,
      conversation_id uuid not null,
      seq integer not null,
      primary key (flag_id, seq),
      foreign key (conversation_id, seq) references messages on delete cascade
    );
    create index flagged_messages_message on flagged_messages (conversation_id, seq);
  `.execute(db);
}

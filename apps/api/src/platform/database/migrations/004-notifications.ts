import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type notification_kind as enum (
      'wag', 'mutual_wag', 'message', 'event_invitation', 'event_changed', 'event_cancelled',
      'event_announcement', 'event_reminder', 'event_seat', 'alert', 'offer', 'support_reply',
      'moderation'
    );
    create type subject_type as enum (
      'dog', 'conversation', 'event', 'place', 'report', 'offer', 'ticket'
    );

    -- The words are stored once, however many owners receive them.
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      kind notification_kind not null,
      title text not null,
      body text not null,
      photo_key uuid references photos on delete set null,
      subject_type subject_type,
      subject_id uuid,
      actor_id uuid references users on delete cascade,
      created_at timestamptz(3) not null,
      check (num_nulls(subject_type, subject_id) in (0, 2))
    );
    create index notifications_actor on notifications (actor_id);
    create index notifications_age on notifications (created_at);
    create index notifications_subject on notifications (subject_id);
    create index notifications_photo on notifications (photo_key) where photo_key is not null;

    create table notification_recipients (
      notification_id uuid not null references notifications on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      shown_at timestamptz(3),
      read_at timestamptz(3),
      primary key (notification_id, user_id)
    );
    create index notification_recipients_by_user
      on notification_recipients (user_id, created_at, notification_id);
    create index notification_recipients_unread
      on notification_recipients (user_id, created_at, notification_id) where read_at is null;
  `.execute(db);
}

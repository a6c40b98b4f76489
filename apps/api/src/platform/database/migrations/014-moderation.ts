import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type staff_action_kind as enum (
      'place_verified', 'place_edited', 'place_removed', 'edit_accepted', 'edit_declined',
      'dog_removed', 'event_removed', 'report_removed', 'flags_dismissed',
      'owner_warned', 'owner_suspended', 'owner_reinstated',
      'event_published', 'event_edited', 'event_cancelled', 'event_announced', 'guests_changed',
      'partner_edited', 'offer_added', 'offer_edited', 'offer_deleted',
      'ticket_answered', 'ticket_closed'
    );

    create table staff_actions (
      id uuid primary key default gen_random_uuid(),
      kind staff_action_kind not null,
      actor_id uuid references users on delete set null,
      partner_id uuid not null references partners,
      owner_id uuid references users on delete set null,
      title text,
      reason text,
      created_at timestamptz(3) not null
    );
    create index staff_actions_newest on staff_actions (created_at, id);
    create index staff_actions_actor on staff_actions (actor_id);
    create index staff_actions_owner on staff_actions (owner_id) where owner_id is not null;

    -- The title and the reason may name the owner, so they go when the account does.
    create function forget_owner_of_staff_action() returns trigger language plpgsql as $$
    begin
      new.title = null;
      new.reason = null;
      return new;
    end $$;
    create trigger forget_owner before update on staff_actions for each row
      when (old.owner_id is not null and new.owner_id is null)
      execute function forget_owner_of_staff_action();

    create index flags_queue on flags (created_at, id) where status = 'open';
    create index flags_by_target on flags (target_id);
    create index users_suspended on users (id) where suspension_reason is not null;
  `.execute(db);
}

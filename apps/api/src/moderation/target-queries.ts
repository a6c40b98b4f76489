import type { FlagTarget, FlaggedItem, Role } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { lockUser } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { isOperator, type Viewer } from '../platform/viewer.ts';

type Content =
  'targetType' | 'id' | 'title' | 'detail' | 'text' | 'photoKeys' | 'isPrivate' | 'isHidden';

/** Anything that can be flagged. An official event has a partner in place of an author. */
export interface Target extends Pick<FlaggedItem, Content> {
  partnerId: string | null;
  partnerName: string | null;
  authorId: string | null;
  authorRole: Role | null;
  isAuthorSuspended: boolean;
}

/** A flagged target, and how the viewer stands to it. */
export interface Case extends Target {
  isOwnCase: boolean;
  isSoleFlagger: boolean;
}

const ANNOUNCEMENTS_SHOWN = 5;

const eventText = sql`array_to_string(
  array[nullif(description, ''), link] || array(
    select text from event_announcements where event_id = events.id
    order by created_at desc limit ${sql.lit(ANNOUNCEMENTS_SHOWN)}
  ),
  ${'\n\n'}
)`;

export const targets = sql<Target>`(
  select content.*, partners.name as partner_name, author.role as author_role,
    author.partner_id as author_partner_id,
    author.suspension_reason is not null as is_author_suspended
  from (
    select 'dog'::flag_target_type, id, owner_id, null::uuid,
      name, breed, bio, photo_keys, false, not listed from dogs
    union all
    select 'user'::flag_target_type, id, id, null::uuid,
      display_name, null::text, ''::text, '{}'::uuid[], false, suspension_reason is not null from users
    union all
    select 'place'::flag_target_type, id, added_by, null::uuid,
      name, address, policy, '{}'::uuid[], false, not listed from places
    union all
    select 'event'::flag_target_type, id, case when partner_id is null then host_id end, partner_id,
      title, address, ${eventText}, array_remove(array[cover_key], null),
      visibility = 'private', removed_at is not null from events
    union all
    select 'report'::flag_target_type, id, reporter_id, null::uuid,
      initcap(type::text) || ' dog', contact_text, description, array[photo_key],
      false, status <> 'open' from reports
  ) as content (
    target_type, id, author_id, partner_id,
    title, detail, text, photo_keys, is_private, is_hidden
  )
  left join users as author on author.id = content.author_id
  left join partners on partners.id = content.partner_id
)`.as('target');

/**
 * Whether `target` is the viewer's own, their organization's, or a colleague's at their charity.
 * Operator staff have nobody above them. So they rule on each other, and on any verified place,
 * which is no longer its author's.
 */
export function isOwnCase(viewer: Viewer): RawBuilder<boolean> {
  const isTheirs = isOperator(viewer)
    ? sql`target.author_id = ${viewer.id}
      and not exists (select from places where id = target.id and status = 'verified')`
    : sql`target.author_partner_id = ${viewer.partnerId}`;
  return sql`((target.partner_id = ${viewer.partnerId} or (${isTheirs})) is true)`;
}

/** Holds its author, so that rulings and the deletion of that account take turns. */
export async function lockTarget(
  db: Database,
  viewer: Viewer,
  { targetType, id }: FlagTarget,
): Promise<(Target & { isOwnCase: boolean }) | undefined> {
  const query = db
    .selectFrom(targets)
    .selectAll()
    .select(isOwnCase(viewer).as('isOwnCase'))
    .where(({ and }) => and({ targetType, id }));
  const target = await query.executeTakeFirst();
  if (!target?.authorId) return target;

  await lockUser(db, target.authorId);
  return query.executeTakeFirst();
}

import { NOTIFICATION_TOGGLES } from '@wagabout/contract';
import { sql } from 'kysely';
import type { Expression, Insertable, RawBuilder, Selectable, SqlBool } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import type { Notifications } from '../platform/database/tables.ts';
import { noBlockBetween } from '../safety/block-queries.ts';

export type NotificationRow = Selectable<Notifications>;

/** Lost and found alerts reach even owners who have blocked each other. */
export const KIND_THAT_CROSSES_BLOCKS = 'alert';

export async function insertNotification(
  db: Database,
  notification: Insertable<Notifications> & { id: string },
  isRecipient: Expression<SqlBool>,
  announcement: RawBuilder<unknown>,
): Promise<void> {
  const { id, kind, actorId, createdAt } = notification;
  const toggle = NOTIFICATION_TOGGLES[kind];

  let recipients = db
    .selectFrom('users')
    .select([sql.val(id).as('notificationId'), 'users.id', sql.val(createdAt).as('createdAt')])
    .where(isRecipient);
  if (toggle) recipients = recipients.where(sql.ref<boolean>(`notify_${toggle}`));
  if (actorId) recipients = recipients.where('users.id', '<>', actorId);
  if (actorId && kind !== KIND_THAT_CROSSES_BLOCKS) {
    recipients = recipients.where((eb) => noBlockBetween(actorId, eb.ref('users.id')));
  }

  await db
    .with('stored', (db) => db.insertInto('notifications').values(notification))
    .with('received', (db) =>
      db
        .insertInto('notificationRecipients')
        .columns(['notificationId', 'userId', 'createdAt'])
        .expression(recipients),
    )
    .selectNoFrom(announcement.as('announced'))
    .execute();
}

/** The notification, with those of the given owners who received it. */
export function selectForRecipients(
  db: Database,
  id: string,
  userIds: string[],
): Promise<(NotificationRow & { recipientIds: string[] }) | undefined> {
  const recipientIds = db
    .selectFrom('notificationRecipients')
    .select('userId')
    .where('notificationId', '=', id)
    .where(isAnyOf('userId', userIds));
  return db
    .selectFrom('notifications')
    .selectAll()
    .select(sql<string[]>`array${recipientIds}`.as('recipientIds'))
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function deleteNotificationsAbout(
  db: Database,
  kind: NotificationRow['kind'],
  subjectId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .execute();
}

export async function deleteNotificationsFrom(db: Database, actorId: string): Promise<void> {
  await db.deleteFrom('notifications').where('actorId', '=', actorId).execute();
}

export async function deleteNotificationsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('notifications').where('createdAt', '<', cutoff).execute();
}

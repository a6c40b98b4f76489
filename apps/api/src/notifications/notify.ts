import { randomUUID } from 'node:crypto';
import type { Notification, NotificationKind, Subject } from '@wagabout/contract';
import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../platform/context.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import { publishing, type Broadcast } from '../platform/sockets/broadcast.ts';
import {
  insertNotification,
  selectForRecipients,
  type NotificationRow,
} from './notification-queries.ts';

export interface Notice {
  /** The recipients' ids, or a condition on `users` when there may be thousands. */
  to: string[] | Expression<SqlBool>;
  kind: NotificationKind;
  title: string;
  body: string;
  subject: Subject | null;
  photoKey?: string | null;
  /** The owner who caused it. They are not told, and it is deleted with their account. */
  actorId?: string;
}

/** A broadcast lists at most this many ids. With more, each process looks its recipients up. */
const MAX_RECIPIENTS_NAMED = 100;

export function toNotification(row: NotificationRow, readAt: Date | null): Notification {
  const { subjectType: type, subjectId: id } = row;
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    body: row.body,
    photoKey: row.photoKey,
    subject: type && id ? { type, id } : null,
    actorId: row.actorId,
    readAt: readAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export const notificationBroadcast: Broadcast<{ id: string; userIds?: string[] }> = {
  name: 'notification',
  async deliver({ db }, sockets, { id, userIds }) {
    const connectedIds = userIds?.filter((userId) => sockets.has(userId)) ?? sockets.userIds();
    if (connectedIds.length === 0) return;

    const row = await selectForRecipients(db, id, connectedIds);
    if (!row) return;
    sockets.send(row.recipientIds, { type: 'notification.new', data: toNotification(row, null) });
  },
};

/**
 * Stores a notification for each recipient whose toggle allows it, and sends it to their sockets.
 * Call it inside the transaction that stores its cause.
 */
export async function notify(
  { db, clock }: Context,
  { to, subject, ...content }: Notice,
): Promise<void> {
  const id = randomUUID();
  const userIds = Array.isArray(to) && to.length <= MAX_RECIPIENTS_NAMED ? to : undefined;
  await insertNotification(
    db,
    { ...content, id, subjectType: subject?.type, subjectId: subject?.id, createdAt: clock.now() },
    Array.isArray(to) ? isAnyOf('users.id', to) : to,
    publishing(notificationBroadcast, { id, userIds }),
  );
}

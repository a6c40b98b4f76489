import type { Page, PageQuery, Role, SuspendedOwner } from '@wagabout/contract';
import { lockUser, selectAccount, updateUser, type UserRow } from '../accounts/account-queries.ts';
import { ownerNotFound } from '../accounts/accounts.ts';
import { holdEventsOf, resumeEventsOf } from '../events/removals/holds.ts';
import { deleteNotificationsFrom } from '../notifications/notification-queries.ts';
import { notify } from '../notifications/notify.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { conflict, forbidden } from '../platform/errors.ts';
import { publish, sessionEndedBroadcast } from '../platform/sockets/broadcast.ts';
import { isOperator, type Viewer } from '../platform/viewer.ts';
import { closeFlags } from './queue-queries.ts';
import { recordStaffAction } from './staff-actions.ts';
import { selectSuspended } from './suspension-queries.ts';

/** Operator staff must lose the role first, so that one of them cannot lock out the rest. */
export function canSuspend(viewer: Viewer, role: Role | null): boolean {
  return isOperator(viewer) && role !== null && !isOperator({ role });
}

async function lockOwner({ db }: Context, id: string): Promise<UserRow> {
  await lockUser(db, id);
  const owner = await selectAccount(db, id);
  if (!owner) throw ownerNotFound();
  return owner;
}

export function suspendOwner(
  context: Context,
  viewer: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db } = context;
    const owner = await lockOwner(context, id);
    if (!canSuspend(viewer, owner.role)) throw forbidden('You can’t suspend this account.');
    if (owner.suspensionReason !== null) {
      throw conflict('This owner is already suspended.', 'settled');
    }

    await closeFlags(db, viewer, { targetType: 'user', id }, 'actioned');
    await updateUser(db, id, { suspensionReason: reason });
    // Their alerts and invitations would go on showing what the lists now hide.
    await deleteNotificationsFrom(db, id);
    await holdEventsOf(context, id);
    await publish(db, sessionEndedBroadcast, { userId: id });
    await recordStaffAction(context, viewer, 'owner_suspended', { ownerId: id, reason });
  });
}

export function reinstateOwner(context: Context, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const owner = await lockOwner(context, id);
    if (owner.suspensionReason === null) throw conflict('This owner isn’t suspended.', 'settled');

    await updateUser(context.db, id, { suspensionReason: null });
    await resumeEventsOf(context, id);
    await notify(context, {
      to: [id],
      kind: 'moderation',
      title: 'Welcome back',
      body: 'Your account is no longer suspended.',
      subject: null,
    });
    await recordStaffAction(context, viewer, 'owner_reinstated', { ownerId: id });
  });
}

export async function listSuspended(
  { db }: Context,
  { cursor }: PageQuery,
): Promise<Page<SuspendedOwner>> {
  return toPage(
    await selectSuspended(db, cursor),
    (row) => ({ ...row, suspendedAt: row.suspendedAt.toISOString() }),
    (row) => [row.suspendedAt, row.id],
  );
}

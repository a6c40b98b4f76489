import { lockUser } from '../../accounts/account-queries.ts';
import { inTransaction, type Context } from '../../platform/context.ts';
import { isHost } from '../access.ts';
import type { EventRow } from '../event-queries.ts';
import { deleteGuest } from '../guests/guest-queries.ts';
import { fillFreeSeats } from '../guests/seats.ts';
import { callOff } from '../hosting/cancelling.ts';
import { emitEventUpdated } from '../notices.ts';
import { eraseHostDetails, lockEventsHostedBy, lockEventsOfGuest } from './departure-queries.ts';

async function dropGuest(context: Context, event: EventRow, userId: string): Promise<void> {
  if (!(await deleteGuest(context.db, event.id, userId))) return;
  await fillFreeSeats(context, event);
  await emitEventUpdated(context, event, [userId]);
}

/** Call it before deleting the owner's row. Their official events go on. */
export function withdrawFromEvents(context: Context, userId: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    await lockUser(db, userId);
    for (const event of await lockEventsOfGuest(db, userId, clock.now())) {
      if (isHost(userId, event)) await callOff(context, event, userId);
      else await dropGuest(context, event, userId);
    }
    await eraseHostDetails(db, userId);
  });
}

/** After a block, each of the two leaves the other's events. Official events are nobody's own. */
export function separateInEvents(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    for (const event of await lockEventsHostedBy(db, [blockerId, blockedId], clock.now())) {
      await dropGuest(context, event, event.hostId === blockerId ? blockedId : blockerId);
    }
  });
}

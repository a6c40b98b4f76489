import { guestResponseSchema } from '@wagabout/contract';
import type { Guest, GuestParams, GuestsQuery, Page } from '@wagabout/contract';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { ROWS_TO_FETCH, readCursor, toPage } from '../../platform/database/paging.ts';
import { conflict, notFound, type Refusal } from '../../platform/errors.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { canManage, findEvent, isHost, withManagedEvent } from '../access.ts';
import type { EventRow } from '../event-queries.ts';
import { ATTENDING, emitToManagers, EVERY_RESPONSE } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import { isCheckInOpen } from '../status.ts';
import { updateGuest } from './guest-queries.ts';
import { selectRoster, type RosterRow } from './roster-queries.ts';

const sortKeySchema = z.tuple([guestResponseSchema, z.int32()]);

export function guestNotFound(): Refusal {
  return notFound('This owner isn’t on the guest list.');
}

function toGuest(event: EventRow, row: RosterRow): Guest {
  return { ...row, isHost: isHost(row.id, event) };
}

export async function listGuests(
  context: Context,
  viewer: Viewer,
  id: string,
  { q, response, cursor }: GuestsQuery,
): Promise<Page<Guest>> {
  const event = await findEvent(context, viewer, id);
  const isManager = canManage(viewer, event);
  const shown = isManager ? EVERY_RESPONSE : ATTENDING;

  const rows = await selectRoster(context.db, viewer.id, id, {
    responses: shown.filter((one) => response === undefined || one === response),
    // The host still sees a suspended guest, to be able to free their seat.
    hideSuspended: !isManager,
    search: q,
    after: readCursor(sortKeySchema, cursor),
    limit: ROWS_TO_FETCH,
  });
  return toPage(
    rows,
    (row) => toGuest(event, { ...row, checkedIn: isManager && row.checkedIn }),
    (row) => [row.response, row.turn],
  );
}

export function checkGuestIn(
  context: Context,
  viewer: Viewer,
  { id, userId }: GuestParams,
  checkedIn: boolean,
): Promise<Guest> {
  return withManagedEvent(context, viewer, id, async (context, event) => {
    const { db, clock } = context;
    if (!isCheckInOpen(event, clock.now())) {
      throw conflict('Check-in is open only on the day of the event.', 'check_in_closed');
    }
    await updateGuest(db, id, userId, { checkedIn });
    const [row] = await selectRoster(db, viewer.id, id, { responses: EVERY_RESPONSE, userId });
    if (!row) throw guestNotFound();

    await emitToManagers(context, event);
    await recordIfOfficial(context, viewer, event, 'guests_changed');
    return toGuest(event, row);
  });
}

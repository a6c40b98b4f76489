import { randomBytes } from 'node:crypto';
import type { Event } from '@wagabout/contract';
import { inTransaction, type Context } from '../../platform/context.ts';
import { notFound } from '../../platform/errors.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { withManagedEvent } from '../access.ts';
import { lockEventByInviteCode, updateEvent } from '../event-queries.ts';
import { selectEventView } from '../event-view-queries.ts';
import { toEvent } from '../event-view.ts';
import { emitEventUpdated } from '../notices.ts';
import { eventPageUrl, inviteUrl } from '../sharing/share-urls.ts';
import { requireScheduled } from '../status.ts';
import { insertGuestIfNew } from './guest-queries.ts';

const INVITE_CODE_BYTES = 16;

// A removed or blocked owner reads the same words, so that they are not told why.
const DEAD_LINK_MESSAGE = 'This invite link no longer works. The host may have revoked it.';

export function makeInviteLink(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<{ url: string }> {
  return withManagedEvent(context, viewer, id, async ({ db, clock, settings }, event) => {
    if (event.visibility === 'public') return { url: eventPageUrl(settings, id) };
    requireScheduled(event, clock.now());

    // Hex, since messaging apps drop a dash or underscore from the end of a link.
    const inviteCode = event.inviteCode ?? randomBytes(INVITE_CODE_BYTES).toString('hex');
    await updateEvent(db, id, { inviteCode });
    return { url: inviteUrl(settings, inviteCode) };
  });
}

export function revokeInviteLink(context: Context, viewer: Viewer, id: string): Promise<void> {
  return withManagedEvent(context, viewer, id, async ({ db }) => {
    await updateEvent(db, id, { inviteCode: null });
  });
}

export function acceptInviteLink(context: Context, viewer: Viewer, code: string): Promise<Event> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const event = await lockEventByInviteCode(db, code);
    if (!event) throw notFound(DEAD_LINK_MESSAGE);

    // They join first, and the usual visibility rule then decides. A refusal undoes the joining.
    const isNewGuest = await insertGuestIfNew(db, {
      eventId: event.id,
      userId: viewer.id,
      invitedBy: event.hostId,
      updatedAt: clock.now(),
    });
    const view = await selectEventView(db, viewer.id, event.id);
    if (!view) throw notFound(DEAD_LINK_MESSAGE);
    if (isNewGuest) {
      requireScheduled(event, clock.now());
      await emitEventUpdated(context, event);
    }
    return toEvent(context, viewer, view);
  });
}

import type { GuestResponse } from '@wagabout/contract';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/viewer.ts';
import type { EventView } from '../event-view-queries.ts';
import { notifyOfEvent } from '../notices.ts';

/** A host hears what changes their plans: a seat taken or given up, or an invitation answered. */
function newsOf(before: EventView['ownResponse'], after: GuestResponse): string | undefined {
  if (after === before) return undefined;
  if (after === 'going') return 'is going';
  if (before !== 'going' && before !== 'pending') return undefined;
  if (after === 'waitlisted') return 'is on the waitlist';
  return after === 'maybe' ? 'might come' : 'can’t make it';
}

/** `event` is as the guest saw it before they answered. */
export async function tellHostOfAnswer(
  context: Context,
  guest: Viewer,
  event: EventView,
  response: GuestResponse,
): Promise<void> {
  const news = newsOf(event.ownResponse, response);
  if (!news || !event.hostId || event.partnerId) return;

  await notifyOfEvent(context, event, [event.hostId], {
    kind: 'event_seat',
    title: `${guest.displayName} ${news}`,
    body: event.title,
    actorId: guest.id,
  });
}

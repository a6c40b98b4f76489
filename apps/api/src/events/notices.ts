import { guestResponseSchema, type GuestResponse } from '@wagabout/contract';
import { union } from 'es-toolkit';
import { notify, type Notice } from '../notifications/notify.ts';
import { selectStaffIds } from '../partners/partner-queries.ts';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/sockets/broadcast.ts';
import type { Viewer } from '../platform/viewer.ts';
import type { EventRow } from './event-queries.ts';
import { selectGuestIds } from './guests/guest-queries.ts';

type EventNotice = Pick<Notice, 'kind' | 'title' | 'body' | 'actorId'>;

export const ATTENDING: GuestResponse[] = ['going', 'maybe'];
export const ATTENDING_OR_WAITING: GuestResponse[] = [...ATTENDING, 'waitlisted'];
export const EVERY_RESPONSE: GuestResponse[] = guestResponseSchema.options;

export async function notifyOfEvent(
  context: Context,
  event: EventRow,
  to: string[],
  notice: EventNotice,
): Promise<void> {
  if (to.length === 0) return;
  const subject = { type: 'event', id: event.id } as const;
  await notify(context, { ...notice, to, subject, photoKey: event.coverKey });
}

/** An organization's notices name no actor, so they outlive accounts and pass personal blocks. */
export function actorIdOf(viewer: Viewer, event: EventRow): string | undefined {
  return event.partnerId ? undefined : viewer.id;
}

/** Tells the guests who gave one of these responses of something that the viewer did. */
export async function tellGuests(
  context: Context,
  viewer: Viewer,
  event: EventRow,
  responses: GuestResponse[],
  notice: EventNotice,
): Promise<void> {
  const to = await selectGuestIds(context.db, event.id, responses, viewer.id);
  await notifyOfEvent(context, event, to, { ...notice, actorId: actorIdOf(viewer, event) });
}

async function managerIdsOf({ db }: Context, { partnerId, hostId }: EventRow): Promise<string[]> {
  if (partnerId) return selectStaffIds(db, partnerId);
  return hostId ? [hostId] : [];
}

/** Tells the phones of its host or organizers, and of any others named, to read the event again. */
export async function emitToManagers(
  context: Context,
  event: EventRow,
  otherIds: string[] = [],
): Promise<void> {
  const userIds = union(await managerIdsOf(context, event), otherIds);
  await emit(context.db, userIds, { type: 'event.updated', data: { eventId: event.id } });
}

/** The same, for a change that its guests can see too. */
export async function emitEventUpdated(
  context: Context,
  event: EventRow,
  otherIds: string[] = [],
): Promise<void> {
  const guestIds = await selectGuestIds(context.db, event.id, EVERY_RESPONSE);
  await emitToManagers(context, event, [...guestIds, ...otherIds]);
}

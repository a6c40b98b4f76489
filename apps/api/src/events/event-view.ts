import { distanceKm, type Event } from '@wagabout/contract';
import { round } from 'es-toolkit';
import type { Context } from '../platform/context.ts';
import type { Settings } from '../platform/settings.ts';
import type { Viewer } from '../platform/viewer.ts';
import { canManage, findEvent } from './access.ts';
import type { EventView } from './event-view-queries.ts';
import { eventPageUrl, inviteUrl } from './sharing/share-urls.ts';
import { isCheckInOpen, statusOf } from './status.ts';

function shareUrlOf(settings: Settings, viewer: Viewer, event: EventView): string | null {
  if (event.visibility === 'public') return eventPageUrl(settings, event.id);
  return event.inviteCode && canManage(viewer, event)
    ? inviteUrl(settings, event.inviteCode)
    : null;
}

function rsvpOf({ ownResponse, ownDogIds, ownWaitlistPlace }: EventView): Event['rsvp'] {
  if (ownResponse === null || ownResponse === 'removed') return null;
  return { response: ownResponse, dogIds: ownDogIds, waitlistPlace: ownWaitlistPlace };
}

export function toEvent({ clock, settings }: Context, viewer: Viewer, event: EventView): Event {
  const { counts, partner } = event;
  const now = clock.now();
  const point = { lat: event.lat, lng: event.lng };
  const host = partner ? null : event.host;
  const onlyHostHasAnswered = counts.going + counts.maybe + counts.waitlisted + counts.no <= 1;
  return {
    id: event.id,
    title: event.title,
    description: event.description,
    start: event.startsAt.toISOString(),
    end: event.endsAt.toISOString(),
    timeZone: event.timeZone,
    status: statusOf(event, now),
    visibility: event.visibility,
    placeId: event.listedPlaceId,
    venueName: event.venueName,
    address: event.address,
    point,
    distanceKm: viewer.origin && round(distanceKm(viewer.origin, point), 1),
    official: partner !== null,
    hostId: host?.id ?? null,
    host,
    partnerName: partner?.name ?? null,
    partner,
    coverKey: event.coverKey,
    link: event.link,
    capacity: event.capacity,
    goingCount: counts.going,
    maybeCount: counts.maybe,
    waitlistCount: counts.waitlisted,
    attendeePhotoKeys: event.attendeePhotoKeys,
    rsvp: rsvpOf(event),
    canManage: canManage(viewer, event),
    hostCounts: canManage(viewer, event) ? counts : null,
    canTurnPublic: event.visibility === 'public' || onlyHostHasAnswered,
    checkInOpen: isCheckInOpen(event, now),
    shareUrl: shareUrlOf(settings, viewer, event),
  };
}

export async function getEvent(context: Context, viewer: Viewer, id: string): Promise<Event> {
  return toEvent(context, viewer, await findEvent(context, viewer, id));
}

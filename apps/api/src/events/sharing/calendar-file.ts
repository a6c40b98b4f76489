import ical, { ICalEventClass, ICalEventStatus } from 'ical-generator';
import type { Context } from '../../platform/context.ts';
import type { FileReply } from '../../platform/http/route.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { findEvent } from '../access.ts';
import type { EventRow } from '../event-queries.ts';
import { describeVenue } from '../wording.ts';
import { eventPageUrl } from './share-urls.ts';

export function toCalendarFile({ clock, settings }: Context, event: EventRow): FileReply {
  const isPublic = event.visibility === 'public';
  const calendar = ical({ prodId: { company: 'Wagabout', product: 'Events' } });
  calendar.createEvent({
    id: event.id,
    sequence: event.revision,
    stamp: clock.now(),
    start: event.startsAt,
    end: event.endsAt,
    summary: event.title,
    description: event.description,
    location: { title: describeVenue(event), geo: { lat: event.lat, lon: event.lng } },
    status: event.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    class: isPublic ? ICalEventClass.PUBLIC : ICalEventClass.PRIVATE,
    url: isPublic ? eventPageUrl(settings, event.id) : null,
  });
  return {
    // RFC 5545 ends the last line too, which the library leaves open.
    content: `${calendar.toString()}\r\n`,
    headers: {
      'content-disposition': 'inline; filename="event.ics"',
      'cache-control': 'no-store',
    },
  };
}

export async function getCalendarFile(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<FileReply> {
  return toCalendarFile(context, await findEvent(context, viewer, id));
}

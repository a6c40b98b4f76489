import { findEventProblems } from '@wagabout/contract';
import type { Event, EventChanges, EventFields } from '@wagabout/contract';
import { isEqual } from 'es-toolkit';
import { requireOwnPhotos } from '../../photos/photos.ts';
import { selectPlace } from '../../places/place-queries.ts';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { invalid } from '../../platform/errors.ts';
import { timeZoneAt } from '../../platform/time-zones.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { requireDecentWords } from '../../safety/word-filter.ts';
import type { EventRow } from '../event-queries.ts';

type Venue = Pick<Event, 'venueName' | 'address' | 'point'>;

type EventColumns = Pick<
  EventRow,
  | 'title'
  | 'description'
  | 'startsAt'
  | 'endsAt'
  | 'timeZone'
  | 'placeId'
  | 'venueName'
  | 'address'
  | 'lat'
  | 'lng'
  | 'visibility'
  | 'capacity'
  | 'coverKey'
  | 'link'
>;

/** The event with the changes made. A new point drops the old place, venue name and address. */
export function withChanges(event: Event, changes: EventChanges): EventFields {
  const isMoved = changes.point !== undefined && !isEqual(changes.point, event.point);
  return { ...event, ...(isMoved && { placeId: null, venueName: null, address: '' }), ...changes };
}

async function findVenue(
  db: Database,
  fields: EventFields,
  earlier?: Event,
): Promise<Venue | undefined> {
  const { placeId, point, address = '', venueName } = fields;
  if (!placeId) return point && { venueName: venueName || null, address, point };
  // Guests were told of the venue as it was, so a later edit of the place does not move it.
  if (placeId === earlier?.placeId) return earlier;

  const place = await selectPlace(db, placeId);
  if (!place?.listed) return undefined;
  return { venueName: place.name, address: place.address, point: place };
}

export function requireNoProblems(fields: EventFields, now: Date, saved?: Event): void {
  const problems = findEventProblems(fields, now, saved);
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** Checks only what differs from `earlier`, so a cover that a colleague uploaded can stay. */
export async function toColumns(
  { db }: Context,
  viewer: Viewer,
  fields: EventFields,
  earlier?: Event,
): Promise<EventColumns> {
  const { title, description = '', coverKey = null, link = null, placeId = null } = fields;
  requireDecentWords({ title });
  if (!placeId && fields.venueName && fields.venueName !== earlier?.venueName) {
    requireDecentWords({ venueName: fields.venueName });
  }
  if (coverKey && coverKey !== earlier?.coverKey) {
    await requireOwnPhotos(db, viewer.id, [coverKey], 'coverKey');
  }
  const venue = await findVenue(db, fields, earlier);
  if (!venue) throw invalid({ placeId: 'This place is no longer on the map. Choose another.' });

  return {
    title,
    description,
    startsAt: new Date(fields.start),
    endsAt: new Date(fields.end),
    timeZone: timeZoneAt(venue.point),
    placeId,
    venueName: venue.venueName,
    address: venue.address,
    lat: venue.point.lat,
    lng: venue.point.lng,
    visibility: fields.visibility,
    capacity: fields.capacity,
    coverKey,
    link,
  };
}

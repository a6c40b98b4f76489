import { DISCOVER_DAYS, idSchema } from '@wagabout/contract';
import type { Event, EventsQuery, OrganizedQuery, Page, PageQuery } from '@wagabout/contract';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { requireOrigin } from '../accounts/origin.ts';
import type { Context } from '../platform/context.ts';
import { readCursor, toPage } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { selectEventViews, type EventList } from './event-view-queries.ts';
import { toEvent } from './event-view.ts';
import { discoverList, mineList, organizedList, partnerList, placeList } from './list-queries.ts';

const sortKeySchema = z.tuple([z.number(), idSchema]);

async function readPage(
  context: Context,
  viewer: Viewer,
  list: EventList,
  { cursor }: PageQuery,
): Promise<Page<Event>> {
  const rows = await selectEventViews(
    context.db,
    viewer.id,
    list,
    readCursor(sortKeySchema, cursor),
  );
  return toPage(
    rows,
    (row) => toEvent(context, viewer, row),
    (row) => [row.sortKey, row.id],
  );
}

export function listEvents(
  context: Context,
  viewer: Viewer,
  query: EventsQuery,
): Promise<Page<Event>> {
  const now = context.clock.now();
  if (query.view === 'mine') return readPage(context, viewer, mineList(now, viewer), query);

  const list = discoverList(now, {
    origin: requireOrigin(viewer),
    radiusKm: viewer.radiusKm,
    until: addDays(now, DISCOVER_DAYS),
    officialOnly: query.official,
  });
  return readPage(context, viewer, list, query);
}

export function listEventsAtPlace(
  context: Context,
  viewer: Viewer,
  placeId: string,
  query: PageQuery,
): Promise<Page<Event>> {
  return readPage(context, viewer, placeList(context.clock.now(), placeId), query);
}

export function listPartnerEvents(
  context: Context,
  viewer: Viewer,
  partnerId: string,
  query: PageQuery,
): Promise<Page<Event>> {
  return readPage(context, viewer, partnerList(context.clock.now(), partnerId), query);
}

export function listOrganizedEvents(
  context: Context,
  viewer: Viewer,
  query: OrganizedQuery,
): Promise<Page<Event>> {
  return readPage(context, viewer, organizedList(context.clock.now(), viewer, query.when), query);
}

import type { Announcement, Page, PageQuery } from '@wagabout/contract';
import type { Context } from '../../platform/context.ts';
import { toPage } from '../../platform/database/paging.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { findEvent, withManagedEvent } from '../access.ts';
import { ATTENDING, emitEventUpdated, tellGuests } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import {
  insertAnnouncement,
  selectAnnouncements,
  type AnnouncementRow,
} from './announcement-queries.ts';

function toAnnouncement({ id, text, createdAt }: AnnouncementRow): Announcement {
  return { id, text, createdAt: createdAt.toISOString() };
}

export async function listAnnouncements(
  context: Context,
  viewer: Viewer,
  eventId: string,
  { cursor }: PageQuery,
): Promise<Page<Announcement>> {
  const event = await findEvent(context, viewer, eventId);
  const rows = await selectAnnouncements(context.db, event.id, cursor);
  return toPage(rows, toAnnouncement, (row) => [row.createdAt, row.id]);
}

/** Also allowed afterwards, to thank the guests or to explain a cancellation. */
export function announce(
  context: Context,
  viewer: Viewer,
  eventId: string,
  text: string,
): Promise<Announcement> {
  return withManagedEvent(context, viewer, eventId, async (context, event) => {
    const { db, clock } = context;
    const row = await insertAnnouncement(db, { eventId, text, createdAt: clock.now() });
    await tellGuests(context, viewer, event, ATTENDING, {
      kind: 'event_announcement',
      title: event.title,
      body: text,
    });
    await emitEventUpdated(context, event);
    await recordIfOfficial(context, viewer, event, 'event_announced');
    return toAnnouncement(row);
  });
}

import { randomUUID } from 'node:crypto';
import { webPage } from '@wagabout/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { renderNotice } from '../../pages/render-page.ts';
import type { Context } from '../../platform/context.ts';
import type { FileReply } from '../../platform/http/route.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { findEvent } from '../access.ts';
import { selectEventView } from '../event-view-queries.ts';
import { toCalendarFile } from './calendar-file.ts';
import { selectLiveCalendarLink, upsertCalendarLink } from './calendar-link-queries.ts';

const LINK_MINUTES = 5;

/** An iPhone adds a calendar file only from Safari, which has no session to fetch it with. */
export async function makeCalendarLink(
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<{ url: string }> {
  const { db, clock, settings } = context;
  await findEvent(context, viewer, eventId);

  const code = randomUUID();
  const expiresAt = addMinutes(clock.now(), LINK_MINUTES);
  await upsertCalendarLink(db, { userId: viewer.id, eventId, code, expiresAt });
  return { url: `${settings.PUBLIC_URL}/calendar-links/${code}` };
}

function expiredLinkPage(settings: Settings): FileReply {
  const page = renderNotice(settings, {
    status: 404,
    title: 'This calendar link has expired',
    description: 'Open the event in Wagabout, and tap Add to calendar again.',
  });
  return { ...page, headers: { ...page.headers, 'content-type': webPage.response.contentType } };
}

export async function getLinkedCalendarFile(context: Context, code: string): Promise<FileReply> {
  const { db, clock, settings } = context;
  const link = await selectLiveCalendarLink(db, code, clock.now());
  const event = link && (await selectEventView(db, link.userId, link.eventId));
  return event ? toCalendarFile(context, event) : expiredLinkPage(settings);
}

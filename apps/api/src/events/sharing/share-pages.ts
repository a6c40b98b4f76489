import { idSchema, inviteCodeSchema } from '@wagabout/contract';
import { renderNotice, renderPage } from '../../pages/render-page.ts';
import { readPhoto } from '../../photos/photos.ts';
import type { Context } from '../../platform/context.ts';
import type { FileReply } from '../../platform/http/route.ts';
import { eventNotFound } from '../access.ts';
import { isInviteCodeLive, selectPublicEvent, type PublicEventRow } from '../event-queries.ts';
import { statusOf } from '../status.ts';
import { describeTime, describeVenue } from '../wording.ts';
import { toCalendarFile } from './calendar-file.ts';
import { eventPageUrl } from './share-urls.ts';

const STATUS_LABELS = { scheduled: null, cancelled: 'Cancelled', ended: 'Ended' };

function officialEventPage({ clock, settings }: Context, event: PublicEventRow): FileReply {
  const pageUrl = eventPageUrl(settings, event.id);
  const statusLabel = STATUS_LABELS[statusOf(event, clock.now())];
  const time = describeTime(event);
  return renderPage(settings, {
    template: 'official-event',
    title: event.title,
    description: [statusLabel ?? time, describeVenue(event), event.partnerName].join(' · '),
    // The revision makes link previews and browsers fetch a cover that has been replaced.
    imageUrl: event.coverKey ? `${pageUrl}/cover.jpg?v=${event.revision}` : undefined,
    appPath: `e/${event.id}`,
    indexable: true,
    data: { event, time, statusLabel, calendarUrl: `${pageUrl}/calendar.ics` },
  });
}

export async function getEventPage(context: Context, idText: string): Promise<FileReply> {
  const { db, clock, settings } = context;
  const { data: id } = idSchema.safeParse(idText);
  const event = id && (await selectPublicEvent(db, id));
  if (!event) {
    return renderNotice(settings, {
      status: 404,
      title: 'This event isn’t available',
      description: 'It may be private, or it may have been removed.',
    });
  }
  if (event.partnerId) return officialEventPage(context, event);

  // An owner's event may be at their home, so its venue is shown only inside the app.
  return renderNotice(settings, {
    title: event.title,
    description: STATUS_LABELS[statusOf(event, clock.now())] ?? describeTime(event),
    appPath: `e/${event.id}`,
  });
}

export async function getInvitePage(
  { db, settings }: Context,
  codeText: string,
): Promise<FileReply> {
  const { data: code } = inviteCodeSchema.safeParse(codeText);
  if (!code || !(await isInviteCodeLive(db, code))) {
    return renderNotice(settings, {
      status: 404,
      title: 'This invite link no longer works',
      description: 'It was revoked, or part of it is missing. Ask the host for a new one.',
    });
  }
  return renderNotice(settings, {
    title: 'You’re invited',
    description: 'A friend has invited you and your dog. Open Wagabout to see the invitation.',
    appPath: `i/${code}`,
  });
}

async function findOfficialEvent({ db }: Context, id: string): Promise<PublicEventRow> {
  const event = await selectPublicEvent(db, id);
  if (!event?.partnerId) throw eventNotFound();
  return event;
}

export async function getPublicCover(context: Context, id: string): Promise<FileReply> {
  const { coverKey } = await findOfficialEvent(context, id);
  if (!coverKey) throw eventNotFound();
  return {
    content: await readPhoto(context, coverKey, 'full'),
    headers: { 'cache-control': 'public, max-age=3600' },
  };
}

export async function getPublicCalendarFile(context: Context, id: string): Promise<FileReply> {
  return toCalendarFile(context, await findOfficialEvent(context, id));
}

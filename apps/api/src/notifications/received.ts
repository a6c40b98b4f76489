import { NOTIFICATION_BATCH_SIZE } from '@wagabout/contract';
import type { Notification, Page, PageQuery } from '@wagabout/contract';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../platform/context.ts';
import { PAGE_SIZE, toPage } from '../platform/database/paging.ts';
import type { Job } from '../platform/jobs/job.ts';
import { emit } from '../platform/sockets/broadcast.ts';
import type { Viewer } from '../platform/viewer.ts';
import { deleteNotificationsBefore } from './notification-queries.ts';
import { toNotification } from './notify.ts';
import {
  selectReceived,
  selectUnreadCount,
  updateReadThrough,
  updateShown,
  type ListName,
  type Stretch,
} from './received-queries.ts';

const DAYS_KEPT = 90;

/** Older news stays in Activity, but is no reason to make a phone ring. */
const DAYS_WORTH_SHOWING = 3;

async function listReceived(
  { db }: Context,
  viewer: Viewer,
  list: ListName,
  stretch: Stretch,
): Promise<Page<Notification>> {
  return toPage(
    await selectReceived(db, viewer.id, list, stretch),
    (row) => toNotification(row, row.readAt),
    (row) => [row.createdAt, row.id],
    stretch.pageSize,
  );
}

export function listActivity(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Notification>> {
  return listReceived(context, viewer, 'activity', { ...query, pageSize: PAGE_SIZE });
}

export function listUnshown(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Notification>> {
  return listReceived(context, viewer, 'unshown', {
    ...query,
    since: subDays(context.clock.now(), DAYS_WORTH_SHOWING),
    pageSize: NOTIFICATION_BATCH_SIZE,
  });
}

export function countUnreadActivity({ db }: Context, viewer: Viewer): Promise<{ count: number }> {
  return selectUnreadCount(db, viewer.id);
}

export async function markActivityRead(
  { db, clock }: Context,
  viewer: Viewer,
  through: string,
): Promise<void> {
  await updateReadThrough(db, viewer.id, new Date(through), clock.now());
  await emit(db, [viewer.id], { type: 'activity.read', data: {} });
}

export function markShown({ db, clock }: Context, viewer: Viewer, ids: string[]): Promise<void> {
  return updateShown(db, viewer.id, ids, clock.now());
}

export const deleteOldNotificationsJob: Job = {
  name: 'delete-old-notifications',
  schedule: '5 9 * * *',
  run: ({ db, clock }) => deleteNotificationsBefore(db, subDays(clock.now(), DAYS_KEPT)),
};

import { NOTIFICATION_BATCH_SIZE, idSchema, instantSchema } from '@wagabout/contract';
import type { Notification, Page, PageQuery } from '@wagabout/contract';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { PAGE_SIZE, readCursor, toPage } from '../platform/database/paging.ts';
import type { Job } from '../platform/jobs/job.ts';
import { emit } from '../platform/sockets/broadcast.ts';
import type { Viewer } from '../platform/viewer.ts';
import { toNotification } from './notify.ts';
import {
  deleteNotificationsBefore,
  selectReceived,
  selectUnreadCount,
  updateReadThrough,
  updateShown,
  type ListName,
} from './received-queries.ts';

const DAYS_KEPT = 90;

const PAGE_SIZES = { activity: PAGE_SIZE, unshown: NOTIFICATION_BATCH_SIZE };

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listReceived(
  { db }: Context,
  viewer: Viewer,
  list: ListName,
  { cursor }: PageQuery,
): Promise<Page<Notification>> {
  const before = readCursor(sortKeySchema, cursor);
  return toPage(
    await selectReceived(db, viewer.id, list, { before, limit: PAGE_SIZES[list] + 1 }),
    (row) => toNotification(row, row.readAt),
    (row) => [row.createdAt, row.id],
    PAGE_SIZES[list],
  );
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

import { deleteNotificationsAbout } from '../notifications/notification-queries.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { updateReport } from './report-queries.ts';

/** Staff's removal of a report, and of its alert. The caller tells the reporter why. */
export function takeDownReport(context: Context, reportId: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    await updateReport(db, reportId, { status: 'removed' });
    await deleteNotificationsAbout(db, 'alert', reportId);
  });
}

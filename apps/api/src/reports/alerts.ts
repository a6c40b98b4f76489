import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { EVERY_MINUTE, repeatUntilDone, type Job } from '../platform/jobs/job.ts';
import {
  deleteExpiredAlerts,
  isInAlertRange,
  lockNextReportToAlert,
  type ReportToAlert,
} from './alert-queries.ts';
import { updateReport } from './report-queries.ts';

function titleOf({ type, dogName }: ReportToAlert): string {
  const headline = type === 'lost' ? 'Lost dog nearby' : 'Found dog nearby';
  return dogName ? `${headline}: ${dogName}` : headline;
}

function contactOf({ contactText, reporterName }: ReportToAlert): string {
  return contactText ? `Contact: ${contactText}` : `Message ${reporterName} in Wagabout.`;
}

/** Resolves to false when no alert is waiting. */
async function sendNextAlert(context: Context): Promise<boolean> {
  const now = context.clock.now();
  const report = await lockNextReportToAlert(context.db, now);
  if (!report) return false;

  await notify(context, {
    to: isInAlertRange(report, now),
    kind: 'alert',
    title: titleOf(report),
    body: `${report.description}\n${contactOf(report)}`,
    photoKey: report.photoKey,
    subject: { type: 'report', id: report.id },
    actorId: report.reporterId,
  });
  await updateReport(context.db, report.id, { alerted: true });
  return true;
}

/** Each new report queues it. The schedule picks up an alert whose process died midway. */
export const sendAlertsJob: Job = {
  name: 'send-alerts',
  schedule: EVERY_MINUTE,
  run: (context) => repeatUntilDone(context, sendNextAlert),
};

/** An alert carries the reporter's contact, which others may see only while the report is open. */
export const withdrawExpiredAlertsJob: Job = {
  name: 'withdraw-expired-alerts',
  schedule: '20 9 * * *',
  run: ({ db, clock }) => deleteExpiredAlerts(db, clock.now()),
};

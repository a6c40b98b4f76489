import { REPORT_LIMITS, type Report, type ReportFields } from '@wagabout/contract';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { lockUser } from '../accounts/account-queries.ts';
import { areOwnDogs } from '../dogs/own-dogs.ts';
import { deleteNotificationsAbout } from '../notifications/notification-queries.ts';
import { requireOwnPhotos } from '../photos/photos.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { conflict, forbidden, invalid, overLimit } from '../platform/errors.ts';
import { enqueue } from '../platform/jobs/job.ts';
import type { Viewer } from '../platform/viewer.ts';
import { sendAlertsJob } from './alerts.ts';
import {
  countOpenReports,
  insertReport,
  lockReport,
  updateReport,
  type ReportRow,
} from './report-queries.ts';
import { getReport, reportNotFound } from './report-view.ts';

const LIFE_HOURS = REPORT_LIMITS.lifeDays * 24;

/** A phone's clock may run a little ahead of the server's. */
const CLOCK_DRIFT_MINUTES = 10;

async function checkFields(
  context: Context,
  viewer: Viewer,
  { photoKey, lastSeenAt, dogId }: ReportFields,
): Promise<void> {
  const { db, clock } = context;
  if (new Date(lastSeenAt) > addMinutes(clock.now(), CLOCK_DRIFT_MINUTES)) {
    throw invalid({ lastSeenAt: 'The last-seen time can’t be in the future.' });
  }
  if (dogId && !(await areOwnDogs(context, viewer, [dogId]))) {
    throw invalid({ dogId: 'Choose one of your own dogs.' });
  }
  await requireOwnPhotos(db, viewer.id, [photoKey], 'photoKey');
}

/** Call it with the owner locked, so that two requests cannot both pass the limit. */
async function requireRoomForReport({ db, clock }: Context, viewer: Viewer): Promise<void> {
  if ((await countOpenReports(db, viewer.id, clock.now())) >= REPORT_LIMITS.open) {
    throw overLimit(
      `You’ve reached the limit of ${REPORT_LIMITS.open} open reports. Resolve one first.`,
    );
  }
}

export function postReport(
  context: Context,
  viewer: Viewer,
  fields: ReportFields,
): Promise<Report> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    await lockUser(db, viewer.id);
    await checkFields(context, viewer, fields);
    await requireRoomForReport(context, viewer);

    const { lastSeenPoint, ...details } = fields;
    const createdAt = clock.now();
    const { id } = await insertReport(db, {
      ...details,
      ...lastSeenPoint,
      reporterId: viewer.id,
      expiresAt: addHours(createdAt, LIFE_HOURS),
      createdAt,
    });
    await enqueue(db, sendAlertsJob);
    return getReport(context, viewer, id);
  });
}

function changeOwnReport(
  context: Context,
  viewer: Viewer,
  id: string,
  change: (context: Context, report: ReportRow) => Promise<void>,
): Promise<Report> {
  return inTransaction(context, async (context) => {
    await lockUser(context.db, viewer.id);
    const report = await lockReport(context.db, id);
    if (!report || report.status === 'removed') throw reportNotFound();
    if (report.reporterId !== viewer.id) throw forbidden('Only the reporter can do this.');

    await change(context, report);
    return getReport(context, viewer, id);
  });
}

export function resolveReport(context: Context, viewer: Viewer, id: string): Promise<Report> {
  return changeOwnReport(context, viewer, id, async ({ db }) => {
    await updateReport(db, id, { status: 'resolved' });
    // Or a phone that was switched off would still raise the alarm for a dog that is home.
    await deleteNotificationsAbout(db, 'alert', id);
  });
}

export function renewReport(context: Context, viewer: Viewer, id: string): Promise<Report> {
  return changeOwnReport(context, viewer, id, async (context, { status, expiresAt }) => {
    const now = context.clock.now();
    if (status === 'resolved') throw conflict('This report is already resolved.', 'resolved');
    if (expiresAt > addHours(now, LIFE_HOURS)) {
      throw conflict(
        `This report still has more than ${REPORT_LIMITS.lifeDays} days to run.`,
        'already_renewed',
      );
    }
    if (expiresAt <= now) await requireRoomForReport(context, viewer);
    await updateReport(context.db, id, { expiresAt: addHours(max([expiresAt, now]), LIFE_HOURS) });
  });
}

import { distanceKm, type Page, type PageQuery, type Report } from '@wagabout/contract';
import { omit } from 'es-toolkit';
import { requireOrigin } from '../accounts/origin.ts';
import type { Context } from '../platform/context.ts';
import { toPage, wholeList } from '../platform/database/paging.ts';
import { notFound, type Refusal } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import type { ReportRow } from './report-queries.ts';
import {
  selectReportView,
  selectReportsNear,
  selectUnresolvedReportsOf,
  type ReportViewRow,
} from './report-view-queries.ts';

export function reportNotFound(): Refusal {
  return notFound('This report isn’t on Wagabout anymore.');
}

function statusOf({ status, expiresAt }: ReportRow, now: Date): Report['status'] {
  if (status === 'resolved') return status;
  return expiresAt > now ? 'open' : 'expired';
}

function toReport(row: ReportViewRow, viewer: Viewer, now: Date): Report {
  const isOwn = row.reporterId === viewer.id;
  const mayOpenDog = isOwn || (row.isUnblocked && row.dog?.listed);
  const status = statusOf(row, now);
  const lastSeenPoint = { lat: row.lat, lng: row.lng };
  return {
    id: row.id,
    type: row.type,
    reporterId: row.reporterId,
    reporterName: row.reporterName,
    dogId: mayOpenDog ? row.dogId : null,
    dog: row.dog && omit(row.dog, ['listed']),
    photoKey: row.photoKey,
    description: row.description,
    lastSeenPoint,
    lastSeenAt: row.lastSeenAt.toISOString(),
    distanceKm: viewer.origin && distanceKm(viewer.origin, lastSeenPoint),
    contactText: isOwn || status === 'open' ? row.contactText : null,
    canMessage: !isOwn && row.isUnblocked,
    status,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getReport(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
): Promise<Report> {
  const row = await selectReportView(db, viewer.id, id);
  if (!row) throw reportNotFound();
  return toReport(row, viewer, clock.now());
}

export async function listNearbyReports(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor }: PageQuery,
): Promise<Page<Report>> {
  const now = clock.now();
  const rows = await selectReportsNear(db, viewer.id, {
    origin: requireOrigin(viewer),
    now,
    cursor,
  });
  return toPage(
    rows,
    (row) => toReport(row, viewer, now),
    (row) => [row.createdAt, row.id],
  );
}

export async function listOwnReports(
  { db, clock }: Context,
  viewer: Viewer,
): Promise<Page<Report>> {
  const rows = await selectUnresolvedReportsOf(db, viewer.id);
  return wholeList(rows.map((row) => toReport(row, viewer, clock.now())));
}

import { ALERT_RADIUS_KM, type Point, type Report } from '@wagabout/contract';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../platform/database/connection.ts';
import { isWithinKm } from '../platform/database/geo.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { DB } from '../platform/database/tables.ts';
import { noBlockBetween } from '../safety/block-queries.ts';
import { isOpen, type ReportRow } from './report-queries.ts';

export interface ReportViewRow extends ReportRow {
  reporterName: string;
  isUnblocked: boolean;
  dog: (NonNullable<Report['dog']> & { listed: boolean }) | null;
}

function visibleReports(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<DB, 'reports' | 'users', ReportViewRow> {
  return db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .selectAll('reports')
    .select((eb) => [
      'users.displayName as reporterName',
      noBlockBetween(viewerId, eb.ref('reports.reporterId')).as('isUnblocked'),
      jsonObjectFrom(
        eb
          .selectFrom('dogs')
          .select(['name', 'breed', 'sex', 'size', 'listed'])
          .whereRef('dogs.id', '=', 'reports.dogId'),
      ).as('dog'),
    ])
    .where('reports.status', '<>', 'removed')
    .where('users.suspensionReason', 'is', null);
}

export function selectReportView(
  db: Database,
  viewerId: string,
  id: string,
): Promise<ReportViewRow | undefined> {
  return visibleReports(db, viewerId).where('reports.id', '=', id).executeTakeFirst();
}

export function selectReportsNear(
  db: Database,
  viewerId: string,
  { origin, now, cursor }: { origin: Point; now: Date; cursor: string | undefined },
): Promise<ReportViewRow[]> {
  // Sorted apart from the rest, so that of a city's many reports only a page is looked at closely.
  const inRange = db
    .selectFrom('reports')
    .select(['id', 'createdAt'])
    .where(isOpen(now))
    .where(isWithinKm({ lat: 'reports.lat', lng: 'reports.lng' }, origin, ALERT_RADIUS_KM))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  const shown = visibleReports(db, viewerId).innerJoin(
    inRange.as('sorted'),
    'sorted.id',
    'reports.id',
  );
  return newestFirst(shown, ['sorted.createdAt', 'sorted.id'], cursor).execute();
}

export function selectUnresolvedReportsOf(
  db: Database,
  reporterId: string,
): Promise<ReportViewRow[]> {
  return visibleReports(db, reporterId)
    .where('reports.reporterId', '=', reporterId)
    .where('reports.status', '=', 'open')
    .orderBy('reports.expiresAt', 'desc')
    .execute();
}

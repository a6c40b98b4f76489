import { ALERT_RADIUS_KM, type Point } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { lastPointCutoff } from '../accounts/origin.ts';
import type { Database } from '../platform/database/connection.ts';
import { isWithinKm } from '../platform/database/geo.ts';
import { isOpen, type ReportRow } from './report-queries.ts';

export type ReportToAlert = ReportRow & { reporterName: string; dogName: string | null };

/** The oldest report whose alert has not gone out, and that no other process is sending. */
export function lockNextReportToAlert(db: Database, now: Date): Promise<ReportToAlert | undefined> {
  return db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .leftJoin('dogs', 'dogs.id', 'reports.dogId')
    .selectAll('reports')
    .select(['users.displayName as reporterName', 'dogs.name as dogName'])
    .where(isOpen(now))
    .where('reports.alerted', '=', false)
    .where('users.suspensionReason', 'is', null)
    .orderBy('reports.createdAt')
    .limit(1)
    .forUpdate('reports')
    .skipLocked()
    .executeTakeFirst();
}

/** A condition on `users`: their home, or where they were in the last week, is in range. */
export function isInAlertRange(point: Point, now: Date): RawBuilder<boolean> {
  const home = isWithinKm({ lat: 'users.homeLat', lng: 'users.homeLng' }, point, ALERT_RADIUS_KM);
  const last = isWithinKm({ lat: 'users.lastLat', lng: 'users.lastLng' }, point, ALERT_RADIUS_KM);
  return sql<boolean>`(${home} or (${last} and users.last_point_at > ${lastPointCutoff(now)}))`;
}

export async function deleteExpiredAlerts(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('notifications')
    .using('reports')
    .whereRef('reports.id', '=', 'notifications.subjectId')
    .where('reports.expiresAt', '<=', now)
    .execute();
}

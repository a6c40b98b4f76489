import { publicPointOf, type Point } from '@wagabout/contract';
import { subDays } from 'date-fns/subDays';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPoint } from '../platform/database/geo.ts';
import { invalid } from '../platform/errors.ts';
import { EVERY_MINUTE, type Job } from '../platform/jobs/job.ts';
import type { Viewer } from '../platform/viewer.ts';
import { clearLastPointsBefore, updateUser, type UserRow } from './account-queries.ts';

const LAST_POINT_LIFE_DAYS = 7;

/** A last point counts only if it was recorded after this. */
export function lastPointCutoff(now: Date): Date {
  return subDays(now, LAST_POINT_LIFE_DAYS);
}

export function originOf(user: UserRow, now: Date): Point | null {
  const isFresh = user.lastPointAt !== null && user.lastPointAt > lastPointCutoff(now);
  return isFresh ? toPoint(user.lastLat, user.lastLng) : toPoint(user.homeLat, user.homeLng);
}

export function requireOrigin(viewer: Viewer): Point {
  if (!viewer.origin) throw invalid({ homePoint: 'Choose your home city first.' });
  return viewer.origin;
}

export async function refreshPublicPoint({ db, clock }: Context, user: UserRow): Promise<void> {
  const origin = originOf(user, clock.now());
  const { lat, lng } = origin ? publicPointOf(origin) : { lat: null, lng: null };
  if (lat === user.publicLat && lng === user.publicLng) return;
  await updateUser(db, user.id, { publicLat: lat, publicLng: lng });
}

export const lapseLastPointsJob: Job = {
  name: 'lapse-last-points',
  schedule: EVERY_MINUTE,
  run: (context) =>
    inTransaction(context, async (context) => {
      const users = await clearLastPointsBefore(context.db, lastPointCutoff(context.clock.now()));
      for (const user of users) await refreshPublicPoint(context, user);
    }),
};

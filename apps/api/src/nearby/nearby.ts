import { RADIUS_KM, idSchema } from '@wagabout/contract';
import type { DogProfile, NearbyQuery, Page } from '@wagabout/contract';
import { z } from 'zod';
import { requireOrigin } from '../accounts/origin.ts';
import type { Context } from '../platform/context.ts';
import { ROWS_TO_FETCH, readCursor, toPage } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { BEFORE_ALL, nearestDogIds, type DogSearch } from './nearby-queries.ts';
import type { ProfileRow } from './profile-queries.ts';
import { findProfiles, toDogProfile } from './profiles.ts';
import { passesFilters } from './trait-queries.ts';

/** How far past the cursor each try reaches, before the last one takes the whole radius. */
const WIDENING_STEPS_KM = [1.5, 4, 16];

const sortKeySchema = z.tuple([z.number().min(0).max(RADIUS_KM.max), idSchema]);

/** Widens the circle until it holds enough dogs, so that a city is never searched whole. */
export async function findNearest(
  context: Context,
  viewer: Viewer,
  search: DogSearch,
  fullRadiusKm = viewer.radiusKm,
): Promise<ProfileRow[]> {
  const center = requireOrigin(viewer);
  const [afterKm] = search.after ?? BEFORE_ALL;
  const smallerRadii = WIDENING_STEPS_KM.map((km) => afterKm + km).filter(
    (km) => km < fullRadiusKm,
  );

  let rows: ProfileRow[] = [];
  for (const radiusKm of [...smallerRadii, fullRadiusKm]) {
    const ids = nearestDogIds(viewer.id, { center, radiusKm }, search);
    rows = await findProfiles(context, viewer, ids);
    if (rows.length === search.limit) break;
  }
  return rows;
}

export async function listNearby(
  context: Context,
  viewer: Viewer,
  { cursor, radiusKm, ...filters }: NearbyQuery,
): Promise<Page<DogProfile>> {
  const search: DogSearch = {
    traits: passesFilters(filters),
    after: readCursor(sortKeySchema, cursor),
    limit: ROWS_TO_FETCH,
  };
  const rows = await findNearest(context, viewer, search, radiusKm);
  return toPage(rows, toDogProfile, ({ km, id }) => [km, id]);
}

import { EARTH_RADIUS_KM, idSchema, searchTerms } from '@wagabout/contract';
import type { NearPlace, NearestPlacesQuery, Page, PlaceFilters } from '@wagabout/contract';
import { z } from 'zod';
import { requireOrigin } from '../accounts/origin.ts';
import type { Context } from '../platform/context.ts';
import { readCursor, toPage } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { toPlace } from './place-rows.ts';
import { selectPlacesInRing, type NearPlaceRow } from './search-queries.ts';

const WHOLE_WORLD_KM = Math.PI * EARTH_RADIUS_KM;

const sortKeySchema = z.tuple([z.number().nonnegative(), idSchema]);

/** The search widens until the page is full, so that a city never sorts the whole country. */
function ringWidthsKm({ q, category, amenity }: PlaceFilters): number[] {
  // The word index costs as much for a narrow ring as for a wide one, so these are few.
  if (searchTerms(q) !== '') return [12, 320, WHOLE_WORLD_KM];

  const cityAndBeyond = [16, 80, 320, 1280, WHOLE_WORLD_KM];
  const isFiltered = category.length > 0 || amenity.length > 0;
  return isFiltered ? cityAndBeyond : [2, ...cityAndBeyond];
}

export async function listNearest(
  { db }: Context,
  viewer: Viewer,
  { lat, lng, cursor, limit, ...filters }: NearestPlacesQuery,
): Promise<Page<NearPlace>> {
  const center = lat === undefined || lng === undefined ? requireOrigin(viewer) : { lat, lng };
  const after = readCursor(sortKeySchema, cursor);
  const [innerKm] = after ?? [0];

  let rows: NearPlaceRow[] = [];
  for (const widthKm of ringWidthsKm(filters)) {
    const ring = { center, after, outerKm: innerKm + widthKm };
    rows = await selectPlacesInRing(db, filters, ring, limit + 1);
    if (rows.length > limit) break;
  }
  return toPage(
    rows,
    (row) => ({ ...toPlace(row), distanceKm: row.distanceKm }),
    (row) => [row.distanceKm, row.id],
    limit,
  );
}

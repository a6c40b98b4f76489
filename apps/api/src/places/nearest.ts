import { EARTH_RADIUS_KM, idSchema } from '@wagabout/contract';
import type { NearPlace, NearestPlacesQuery, Page } from '@wagabout/contract';
import { z } from 'zod';
import { requireOrigin } from '../accounts/origin.ts';
import type { Context } from '../platform/context.ts';
import { readCursor, toPage } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { toPlace } from './place-rows.ts';
import { selectPlacesInRing, type NearPlaceRow } from './search-queries.ts';

/** The search widens until the page is full, so that a city never sorts the whole country. */
const RING_WIDTHS_KM = [2, 16, 80, 320, 1280, Math.PI * EARTH_RADIUS_KM];

const sortKeySchema = z.tuple([z.number().nonnegative(), idSchema]);

export async function listNearest(
  { db }: Context,
  viewer: Viewer,
  { lat, lng, cursor, limit, ...filters }: NearestPlacesQuery,
): Promise<Page<NearPlace>> {
  const center = lat === undefined || lng === undefined ? requireOrigin(viewer) : { lat, lng };
  const after = readCursor(sortKeySchema, cursor);
  const [innerKm] = after ?? [0];

  let rows: NearPlaceRow[] = [];
  for (const widthKm of RING_WIDTHS_KM) {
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

import { MAX_PLACES_PER_REPLY } from '@wagabout/contract';
import type {
  Bounds,
  PlaceCluster,
  PlaceFilters,
  PlaceMap,
  PlaceMapQuery,
} from '@wagabout/contract';
import { partition, sumBy } from 'es-toolkit';
import type { Context } from '../platform/context.ts';
import type { Database } from '../platform/database/connection.ts';
import { toPlace } from './place-rows.ts';
import { selectCells, selectPlacesAt, selectPlacesInBox, type CellRow } from './search-queries.ts';

/** With the part cells at the edges, this still makes fewer pins than a reply may hold. */
const MAX_CELLS_ACROSS = 12;
const SMALLEST_CELL_DEGREES = 1e-6;
/** A box with cells this large seldom has few places, so they are counted before any is read. */
const REGION_CELL_DEGREES = 0.25;

/** A power of two, so that the grid and its clusters hold still while the map is panned. */
function cellDegreesFor({ west, south, east, north }: Bounds): number {
  const width = west <= east ? east - west : east - west + 360;
  const exact = Math.max(width, north - south) / MAX_CELLS_ACROSS;
  return 2 ** Math.ceil(Math.log2(Math.max(exact, SMALLEST_CELL_DEGREES)));
}

function toCluster({ count, lat, lng, ...bounds }: CellRow): PlaceCluster {
  return { point: { lat, lng }, count, bounds };
}

async function clusteredMap(
  db: Database,
  filters: PlaceFilters,
  cells: CellRow[],
): Promise<PlaceMap> {
  const [lone, crowded] = partition(cells, (cell) => cell.count === 1);
  const loneRows = lone.length > 0 ? await selectPlacesAt(db, filters, lone) : [];
  return { items: loneRows.map(toPlace), clusters: crowded.map(toCluster) };
}

export async function getMap(
  { db }: Context,
  { bbox, ...filters }: PlaceMapQuery,
): Promise<PlaceMap> {
  const cellDegrees = cellDegreesFor(bbox);
  if (cellDegrees >= REGION_CELL_DEGREES) {
    const cells = await selectCells(db, filters, bbox, cellDegrees);
    const count = sumBy(cells, (cell) => cell.count);
    if (count > MAX_PLACES_PER_REPLY) return clusteredMap(db, filters, cells);
  }

  const rows = await selectPlacesInBox(db, filters, bbox, MAX_PLACES_PER_REPLY + 1);
  if (rows.length <= MAX_PLACES_PER_REPLY) return { items: rows.map(toPlace), clusters: [] };
  return clusteredMap(db, filters, await selectCells(db, filters, bbox, cellDegrees));
}

import { centerOfMass } from '@turf/center-of-mass';
import { coordAll } from '@turf/meta';
import { distanceKm, isInside, pointSchema, type Bounds, type Point } from '@wagabout/contract';
import { wktToGeoJSON } from 'betterknown';
import { attempt } from 'es-toolkit';
import { fieldReader, missingColumns } from './columns.ts';
import { Skip, type SourceRecord } from './source-record.ts';

type Geometry = Parameters<typeof coordAll>[0];

interface Position {
  point: Point;
  /** How far an outline reaches from its middle. Zero for a point. */
  reachKm: number;
}

const COORDINATE_COLUMNS = {
  latitude: [/^lat$|^latitude/, /^(point)?y$/],
  longitude: [/^(lon|lng|long)$|^longitude/, /^(point)?x$/],
};
const WKT_COLUMN = { wkt: [/^(wkt|(the)?geom|geometry|shape|(multi)?polygon)$/] };
const readFields = fieldReader({ ...COORDINATE_COLUMNS, ...WKT_COLUMN });

/** Loose boxes, which catch swapped columns, a lost minus sign, projected units and 0, 0. */
const UNITED_STATES: Record<string, Bounds> = {
  statesAndCaribbean: { west: -180, south: 17, east: -64, north: 72 },
  westernAleutians: { west: 172, south: 51, east: 180, north: 54 },
  marianas: { west: 144, south: 13, east: 147, north: 21 },
  samoa: { west: -172, south: -15, east: -168, north: -11 },
};

function isInUnitedStates(point: Point): boolean {
  return Object.values(UNITED_STATES).some((box) => isInside(point, box));
}

/** A spreadsheet may write a decimal comma, a true minus sign or a degree sign. */
function toDegrees(cell: unknown): number {
  return Number(
    String(cell).normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-').replace(/°$/, ''),
  );
}

function geometryOf(record: SourceRecord): unknown {
  if (record.geometry) return record.geometry;
  const { latitude, longitude, wkt } = readFields(record);
  if (!latitude || !longitude) return wktToGeoJSON(wkt);
  return { type: 'Point', coordinates: [longitude, latitude] };
}

function toPoint([lng, lat]: unknown[]): Point {
  return pointSchema.parse({ lat: toDegrees(lat), lng: toDegrees(lng) });
}

function measure(geometry: Geometry): Position {
  const corners = coordAll(geometry).map(toPoint);
  if (corners[0] && corners.length === 1) return { point: corners[0], reachKm: 0 };

  const point = toPoint(centerOfMass(geometry).geometry.coordinates);
  const reachKm = corners.reduce((most, corner) => Math.max(most, distanceKm(point, corner)), 0);
  return { point, reachKm };
}

export function missingPositionColumns(names: string[]): string[] {
  const hasWkt = missingColumns(WKT_COLUMN, names).length === 0;
  return hasWkt ? [] : missingColumns(COORDINATE_COLUMNS, names);
}

export function positionOf(record: SourceRecord): Position {
  const [, position] = attempt(() => measure(geometryOf(record) as Geometry));
  if (!position) throw new Skip('no latitude and longitude in decimal degrees');
  if (!isInUnitedStates(position.point)) {
    throw new Skip('outside the United States; check the latitude and longitude');
  }
  return position;
}

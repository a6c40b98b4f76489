import { placeSearchEndpoints, type NearPlace, type Page, type Point } from '@wagabout/contract';
import type { MapFilters } from '@/hooks/map/use-place-map';
import { useRead, type Read } from '@/hooks/server/use-read';

export function useNearestPlaces(
  to: Point,
  filters: MapFilters,
  limit: number,
): Read<Page<NearPlace>> {
  return useRead(placeSearchEndpoints.nearest, { query: { ...to, ...filters, limit } });
}

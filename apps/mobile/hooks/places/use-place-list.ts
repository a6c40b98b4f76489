import { placeSearchEndpoints } from '@wagabout/contract';
import type { NearPlace, PlaceFilters, Point } from '@wagabout/contract';
import { useReloadOnReturn } from '@/hooks/app/use-reload-on-return';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { isRefusal } from '@/lib/api/api-error';
import { searchSavedPlaces } from '@/lib/map/saved-places';
import { useSaveBrowsedPlaces, useSavedPlaces } from './use-saved-places';

/** Places by distance: from the server, or from the saved ones while it cannot be reached. */
export function usePlaceList(from: Point, filters: PlaceFilters): PagedRead<NearPlace> {
  const saved = useSavedPlaces();
  const live = usePagedRead(
    placeSearchEndpoints.nearest,
    { query: { ...from, ...filters } },
    { keepPrevious: true },
  );
  useReloadOnReturn([placeSearchEndpoints.nearest]);
  useSaveBrowsedPlaces(live);
  if (!live.error || isRefusal(live.error) || !saved.data) return live;

  const data = searchSavedPlaces(saved.data, from, filters);
  return { ...live, data, hasMore: false, updatedAt: data[0]?.savedAt ?? saved.updatedAt };
}

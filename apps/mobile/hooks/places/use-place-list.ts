import { placeSearchEndpoints } from '@wagabout/contract';
import type { NearPlace, PlaceFilters, Point } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { isRefusal } from '@/lib/api/api-error';
import { searchSavedPlaces } from '@/lib/map/search-saved-places';
import { useSavedPlaces } from './use-saved-places';

/** Places by distance: from the server, or from the saved ones while it cannot be reached. */
export function usePlaceList(from: Point, filters: PlaceFilters): PagedRead<NearPlace> {
  const saved = useSavedPlaces({ keepFresh: false });
  const live = usePagedRead(
    placeSearchEndpoints.nearest,
    { query: { ...from, ...filters } },
    { keepPrevious: true },
  );
  if (!live.error || isRefusal(live.error) || !saved.data) return live;
  return {
    ...live,
    data: searchSavedPlaces(saved.data, from, filters),
    updatedAt: saved.updatedAt,
  };
}

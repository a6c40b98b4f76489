import { MAX_PLACES_PER_REPLY, placeSearchEndpoints, type Place } from '@wagabout/contract';
import { useRead, type Read } from '@/hooks/server/use-read';

/** It names no point, so the phone holds one set, which is replaced when the origin moves. */
const AROUND_ORIGIN = { query: { limit: MAX_PLACES_PER_REPLY } };

/** The whole places nearest to the owner, kept on the phone for when there is no network. */
export function useSavedPlaces({ keepFresh }: { keepFresh: boolean }): Read<Place[]> {
  const read = useRead(placeSearchEndpoints.nearest, AROUND_ORIGIN, {
    keepOffline: true,
    enabled: keepFresh,
  });
  return { ...read, data: read.data?.items };
}

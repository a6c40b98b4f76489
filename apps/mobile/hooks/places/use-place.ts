import { placeEndpoints, type Place, type PlaceDetail } from '@wagabout/contract';
import { useRead, type Read } from '@/hooks/server/use-read';
import { isRefusal } from '@/lib/api/api-error';
import { useSavedPlaces } from './use-saved-places';

/** A saved place does not say what its viewer may do with it. */
export type ShownPlace = Place & Partial<PlaceDetail>;

/** A place from the server, or from the saved ones while it cannot be reached. */
export function usePlace(id: string): Read<ShownPlace> {
  const live = useRead(placeEndpoints.get, { params: { id } }, { keepOffline: true });
  const saved = useSavedPlaces().data?.find((place) => place.id === id);
  if (!live.error || isRefusal(live.error) || !saved || live.updatedAt > saved.savedAt) return live;
  return { ...live, data: { ...live.data, ...saved }, updatedAt: saved.savedAt };
}

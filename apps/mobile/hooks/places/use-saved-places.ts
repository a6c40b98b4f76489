import { MAX_PLACES_PER_REPLY, placeSearchEndpoints, type Place } from '@wagabout/contract';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/app/use-session';
import { useRead, type Read } from '@/hooks/server/use-read';
import { keepLatest, toSavedPlaces, type SavedPlace } from '@/lib/map/saved-places';
import { createBrowsedPlacesStore } from '@/stores/browsed-places-store';

/** It names no point, so the phone holds one set, which is replaced when the origin moves. */
const AROUND_ORIGIN = { query: { limit: MAX_PLACES_PER_REPLY } };

type Dated<Item> = Pick<Read<Item[]>, 'data' | 'updatedAt'>;

const idOf = ({ id }: Place): string => id;

/** The whole places nearest to the owner, kept on the phone for when there is no network. */
export function usePlacesAroundOwner({ keepFresh }: { keepFresh: boolean }): Dated<Place> {
  const { data, updatedAt } = useRead(placeSearchEndpoints.nearest, AROUND_ORIGIN, {
    keepOffline: true,
    enabled: keepFresh,
  });
  return { data: data?.items, updatedAt };
}

/**
 * Keeps the places of each answer too, as in a city that the owner will visit. A kept place that
 * the answer `shouldHold` and does not has left the map, and is forgotten.
 */
export function useSaveBrowsedPlaces(
  { data, updatedAt }: Dated<Place>,
  shouldHold?: (place: Place) => boolean,
): void {
  const store = useSession().own(createBrowsedPlacesStore);
  const aroundOwner = usePlacesAroundOwner({ keepFresh: false });

  const save = useEffectEvent((savedAt: number): void => {
    const away = differenceBy(data ?? [], aroundOwner.data ?? [], idOf);
    const { places } = store.getState();
    const others = places.filter((place) => !shouldHold?.(place));
    if (away.length === 0 && others.length === places.length) return;
    store.setState({ places: keepLatest(toSavedPlaces(away, savedAt), others) });
  });
  useEffect(() => {
    // `updatedAt` is zero while the data is still that of the previous request.
    if (updatedAt > 0) save(updatedAt);
  }, [updatedAt]);
}

/** Every place on the phone. There is no data until those around the owner have been saved. */
export function useSavedPlaces(): Dated<SavedPlace> {
  const { data, updatedAt } = usePlacesAroundOwner({ keepFresh: false });
  const { places: browsed } = useStore(useSession().own(createBrowsedPlacesStore));
  return { data: data && unionBy(toSavedPlaces(data, updatedAt), browsed, idOf), updatedAt };
}

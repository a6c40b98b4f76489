import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keepLatest, type SavedPlace } from '@/lib/map/saved-places';
import type { Session } from '@/lib/session';

interface BrowsedPlaces {
  places: SavedPlace[];
}

/** The places that the map or its list has shown away from home, latest first. */
export function createBrowsedPlacesStore({ storage }: Session): StoreApi<BrowsedPlaces> {
  return createStore<BrowsedPlaces>()(
    persist((): BrowsedPlaces => ({ places: [] }), {
      name: 'browsed-places',
      storage: createJSONStorage(() => storage),
      merge: (saved, { places }) => ({
        places: keepLatest(places, (saved as BrowsedPlaces | undefined)?.places ?? []),
      }),
    }),
  );
}

import { nearbyEndpoints, type DogFilters, type DogProfile } from '@wagabout/contract';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/use-account';
import { useReloadOnReturn } from '@/hooks/app/use-reload-on-return';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { NO_DOG_FILTERS, createDogFilterStore } from '@/stores/dog-filter-store';
import { useMatches } from './use-matches';

export interface Nearby {
  dogs: PagedRead<DogProfile>;
  matches: PagedRead<DogProfile>;
  radiusKm: number;
  filters: DogFilters;
  isFiltered: boolean;
  setFilters(changes: Partial<DogFilters>): void;
  clearFilters(): void;
  inviteFriend(): Promise<void>;
}

export function useNearby(): Nearby {
  const { t } = useTranslation();
  const { serverUrl, sharing } = useServices();
  const { radiusKm } = useAccount();
  const store = useSession().own(createDogFilterStore);
  const filters = useStore(store);
  const matches = useMatches();
  const dogs = usePagedRead(
    nearbyEndpoints.list,
    { query: { radiusKm, ...filters } },
    { keepOffline: true },
  );
  useReloadOnReturn([nearbyEndpoints.list, nearbyEndpoints.matches]);

  return {
    dogs: {
      ...dogs,
      // A dog that moves while the list is paged can be on two pages.
      data: dogs.data && uniqBy(dogs.data, (dog) => dog.id),
      refresh: () => Promise.all([dogs.refresh(), matches.refresh()]),
    },
    matches,
    radiusKm,
    filters,
    isFiltered: filters.size.length + filters.energy.length > 0,
    setFilters: (changes) => store.setState(changes),
    clearFilters: () => store.setState(NO_DOG_FILTERS),
    inviteFriend: () => sharing.shareText(t('dogs.nearby.invitation', { link: serverUrl })),
  };
}

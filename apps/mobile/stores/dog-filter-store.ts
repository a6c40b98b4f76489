import type { DogFilters } from '@wagabout/contract';
import { createStore, type StoreApi } from 'zustand';

export const NO_DOG_FILTERS: DogFilters = { size: [], energy: [] };

export function createDogFilterStore(): StoreApi<DogFilters> {
  return createStore<DogFilters>(() => NO_DOG_FILTERS);
}

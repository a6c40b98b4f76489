import { dogEndpoints, type Dog } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useMyDogs(): PagedRead<Dog> {
  return usePagedRead(dogEndpoints.mine, {}, { keepOffline: true });
}

import { nearbyEndpoints, type DogProfile } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useMatches(): PagedRead<DogProfile> {
  return usePagedRead(nearbyEndpoints.matches, {}, { keepOffline: true });
}

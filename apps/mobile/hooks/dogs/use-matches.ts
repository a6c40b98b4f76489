import { nearbyEndpoints, type DogProfile } from '@wagabout/contract';
import { useLocation } from '@/hooks/account/use-location';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useMatches(): PagedRead<DogProfile> {
  // The day's first request picks them for good, so it must not come from yesterday's city.
  const { isOriginCurrent } = useLocation();
  return usePagedRead(nearbyEndpoints.matches, {}, { keepOffline: true, enabled: isOriginCurrent });
}

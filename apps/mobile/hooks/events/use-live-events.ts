import { announcementEndpoints } from '@wagabout/contract';
import { useFrame } from '@/hooks/server/use-frame';
import { useRefresh } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';

export function useLiveEvents(): void {
  const refresh = useRefresh();
  useFrame('event.updated', () => refresh([...EVENT_READS, announcementEndpoints.list]));
}

import { geocodingEndpoints, type GeocodeResult } from '@wagabout/contract';
import { useRead, type Read } from '@/hooks/server/use-read';

const MAX_RESULTS = 5;

export function useTownSearch(q: string): Read<GeocodeResult[]> {
  const read = useRead(
    geocodingEndpoints.search,
    { query: { q, scope: 'towns' } },
    { keepPrevious: true },
  );
  return { ...read, data: read.data?.items.slice(0, MAX_RESULTS) };
}

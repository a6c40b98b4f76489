import { geocodingEndpoints, type GeocodeResult } from '@wagabout/contract';
import { useRead, type Read } from '@/hooks/server/use-read';

const MAX_RESULTS = 3;

/** The best few addresses, ZIP codes and towns for what was typed. Empty text has no data. */
export function useAddressSearch(q: string): Read<GeocodeResult[]> {
  const enabled = q !== '';
  const read = useRead(
    geocodingEndpoints.search,
    { query: { q } },
    { enabled, keepPrevious: enabled },
  );
  return { ...read, data: read.data?.items.slice(0, MAX_RESULTS) };
}

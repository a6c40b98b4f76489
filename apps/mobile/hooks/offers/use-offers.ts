import { offerEndpoints, type Offer } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useRunningOffers(): PagedRead<Offer> {
  return usePagedRead(offerEndpoints.running, { query: {} });
}

export function useManagedOffers(): PagedRead<Offer> {
  return usePagedRead(offerEndpoints.managed, { query: {} });
}

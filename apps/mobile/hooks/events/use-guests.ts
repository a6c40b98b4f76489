import { eventGuestEndpoints, type Event, type Guest } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useGuests(event: Event, q: string): PagedRead<Guest> {
  return usePagedRead(
    eventGuestEndpoints.list,
    { params: { id: event.id }, query: { q } },
    { keepPrevious: true, keepOffline: q === '' },
  );
}

import { announcementEndpoints, eventEndpoints } from '@wagabout/contract';
import type { Announcement, Event } from '@wagabout/contract';
import { useSession } from '@/hooks/app/use-session';
import { usePagedRead, useRead, type PagedRead, type Read } from '@/hooks/server/use-read';
import { keyOf } from '@/lib/cache/query-keys';

export function useEvent(id: string): Read<Event> {
  return useRead(eventEndpoints.get, { params: { id } }, { keepOffline: true });
}

export function useAnnouncements(id: string): PagedRead<Announcement> {
  const request = { params: { id }, query: {} };
  return usePagedRead(announcementEndpoints.list, request, { keepOffline: true });
}

/** Returns a function that hands Event detail a copy from a list or a write, if it is newer. */
export function useKeepEvent(): (event: Event, receivedAt?: number) => void {
  const { queryClient } = useSession();
  return (event, updatedAt = Date.now()) => {
    const queryKey = keyOf(eventEndpoints.get, { params: { id: event.id } });
    const keptAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (updatedAt >= keptAt) queryClient.setQueryData(queryKey, event, { updatedAt });
  };
}

import { eventEndpoints, type Event, type OrganizedQuery } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useEventsAtPlace(id: string): PagedRead<Event> {
  return usePagedRead(eventEndpoints.atPlace, { params: { id }, query: {} }, { keepOffline: true });
}

export function useEventsOfPartner(id: string): PagedRead<Event> {
  return usePagedRead(
    eventEndpoints.ofPartner,
    { params: { id }, query: {} },
    { keepOffline: true },
  );
}

export function useOrganizedEvents(when: OrganizedQuery['when']): PagedRead<Event> {
  return usePagedRead(eventEndpoints.organized, { query: { when } }, { keepOffline: true });
}

import type { InfiniteData } from '@tanstack/react-query';
import { eventGuestEndpoints, type Guest, type Page } from '@wagabout/contract';
import { useSession } from '@/hooks/app/use-session';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import { keyOf } from '@/lib/cache/query-keys';

type Roster = InfiniteData<Page<Guest>>;

function withGuest(roster: Roster, guest: Guest): Roster {
  const pages = roster.pages.map((page) => ({
    ...page,
    items: page.items.map((listed) => (listed.id === guest.id ? guest : listed)),
  }));
  return { ...roster, pages };
}

/** Returns a function that checks the guest in, or undoes it. */
export function useCheckIn(id: string, guest: Guest): () => Promise<void> {
  const { queryClient } = useSession();
  const checkIn = useWrite(eventGuestEndpoints.checkIn, EVENT_READS);

  return async () => {
    const params = { id, userId: guest.id };
    const saved = await checkIn({ params, body: { checkedIn: !guest.checkedIn } });
    // A long roster reloads a page at a time, which is too slow for a line at the gate.
    queryClient.setQueriesData<Roster>(
      { queryKey: keyOf(eventGuestEndpoints.list, { params: { id }, query: {} }), type: 'active' },
      (roster) => roster && withGuest(roster, saved),
    );
  };
}

import { eventEndpoints, placeEndpoints, type Place } from '@wagabout/contract';
import { useSession } from '@/hooks/app/use-session';
import type { Venue } from '@/lib/events/event-draft';

interface Venues {
  atAddress(spot: Omit<Venue, 'placeId' | 'timeZone'>): Promise<Venue>;
  atPlace(place: Place): Promise<Venue>;
  atPlaceWithId(id: string): Promise<Venue>;
}

/** Makes venues, each with the time zone that the server finds at its point. */
export function useVenues(): Venues {
  const { api } = useSession();

  const atAddress: Venues['atAddress'] = async (spot) => {
    const { timeZone } = await api.call(eventEndpoints.timeZone, { query: spot.point });
    return { ...spot, placeId: null, timeZone };
  };
  const atPlace: Venues['atPlace'] = async ({ id, name, address, point }) => ({
    ...(await atAddress({ venueName: name, address, point })),
    placeId: id,
  });

  return {
    atAddress,
    atPlace,
    atPlaceWithId: (id) => api.call(placeEndpoints.get, { params: { id } }).then(atPlace),
  };
}

import { placeSearchEndpoints, type NearPlace, type Place } from '@wagabout/contract';
import { useState } from 'react';
import { useDebounced } from '@/hooks/app/use-debounced';
import { useStack } from '@/hooks/app/use-stack';
import { useOrigin } from '@/hooks/map/use-origin';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useVenues } from './use-venues';

interface VenuePicker {
  search: string;
  places: PagedRead<NearPlace>;
  setSearch(text: string): void;
  /** Hands the place back to the Event editor. */
  pick(place: Place): Promise<void>;
}

export function useVenuePicker(): VenuePicker {
  const stack = useStack();
  const venues = useVenues();
  const [search, setSearch] = useState('');
  const query = { ...useOrigin(), q: useDebounced(search.trim()) };
  const places = usePagedRead(placeSearchEndpoints.nearest, { query }, { keepPrevious: true });

  async function pick(place: Place): Promise<void> {
    const venue = await venues.atPlace(place);
    if (stack.isFocused()) stack.popTo('EventEditor', { picked: { venue } }, { merge: true });
  }

  return { search, places, setSearch, pick };
}

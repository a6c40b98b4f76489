import { placeSearchEndpoints, type Place } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '@/components/places/PlaceRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { RowCard } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Pinned, Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { TopBar } from '@/components/ui/TopBar';
import { useDebounced } from '@/hooks/app/use-debounced';
import { useVenues } from '@/hooks/events/use-venues';
import { useOrigin } from '@/hooks/map/use-origin';
import { usePagedRead } from '@/hooks/server/use-read';
import type { ScreenProps } from '@/lib/routes';

export function VenuePickerScreen({ route, navigation }: ScreenProps<'VenuePicker'>): ReactNode {
  const { t } = useTranslation();
  const venues = useVenues();
  const [search, setSearch] = useState('');
  const query = { ...useOrigin(), q: useDebounced(search.trim()) };
  const places = usePagedRead(placeSearchEndpoints.nearest, { query }, { keepPrevious: true });

  async function pick(place: Place): Promise<void> {
    const venue = await venues.atPlace(place);
    if (navigation.isFocused())
      navigation.popTo('EventEditor', { picked: { venue } }, { merge: true });
  }

  return (
    <Screen>
      <TopBar title={t('events.venue.title')} />
      <Pinned>
        <RowCard>
          <SearchBox label={t('events.venue.search')} value={search} onChange={setSearch} />
          <Row
            icon="location-outline"
            title={t('events.venue.useAddress')}
            onPress={() => navigation.navigate('VenueAddress', route.params)}
          />
        </RowCard>
      </Pinned>
      <PagedList
        read={places}
        renderItem={(place) => (
          <PlaceRow place={place} distanceKm={place.distanceKm} onPress={() => pick(place)} />
        )}
        empty={
          <BlankSlate
            art="map-outline"
            title={t('events.venue.noPlaces')}
            detail={t('events.venue.noPlacesDetail')}
          />
        }
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '@/components/places/PlaceRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { RowCard } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Pinned, Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { TopBar } from '@/components/ui/TopBar';
import { useVenuePicker } from '@/hooks/events/use-venue-picker';
import type { ScreenProps } from '@/lib/routes';

export function VenuePickerScreen({ route, navigation }: ScreenProps<'VenuePicker'>): ReactNode {
  const { t } = useTranslation();
  const { search, places, setSearch, pick } = useVenuePicker();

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

import type { GeocodeResult, Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApproximateLocationBanner } from '@/components/account/ApproximateLocationBanner';
import { AddressRow } from '@/components/map/AddressRow';
import { Banner } from '@/components/ui/Banner';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { useDebounced } from '@/hooks/app/use-debounced';
import { useAddressSearch } from '@/hooks/map/use-address-search';
import type { ListAnchor } from '@/hooks/map/use-map-screen';
import type { MapFilters } from '@/hooks/map/use-place-map';
import { usePlaceList } from '@/hooks/places/use-place-list';
import { formatMoment } from '@/lib/format';
import { PlaceRow } from './PlaceRow';

interface Props {
  anchor: ListAnchor;
  filters: MapFilters;
  search: string;
  onPickPlace(place: Place): void;
  onPickArea(area: GeocodeResult): void;
  /** Given while a filter is on. */
  onClearFilters?(): void;
  /** Given while the list stands in for a map that did not load. */
  onRetryMap?(): Promise<unknown>;
}

/** Places by distance. A search also offers the addresses and towns that it could mean. */
export function PlaceList(props: Props): ReactNode {
  const { anchor, filters, search, onPickPlace, onPickArea, onClearFilters, onRetryMap } = props;
  const { t } = useTranslation();
  const q = useDebounced(search.trim());
  const places = usePlaceList(anchor.point, { ...filters, q });
  const areas = useAddressSearch(q).data ?? [];
  const emptiness = q === '' && !onClearFilters ? 'none' : 'noMatch';

  return (
    <PagedList
      read={places}
      underButton
      header={
        <>
          {onRetryMap && places.updatedAt > 0 && !places.error && (
            <Banner
              icon="map-outline"
              message={t('map.failed', { when: formatMoment(places.updatedAt) })}
              action={{ label: t('common.tryAgain'), onPress: onRetryMap }}
            />
          )}
          {q === '' && <ApproximateLocationBanner />}
          {areas.length > 0 && (
            <RowCard>
              {areas.map((area, index) => (
                <AddressRow key={index} result={area} onPress={() => onPickArea(area)} />
              ))}
            </RowCard>
          )}
        </>
      }
      headingOf={() => anchor.heading}
      renderItem={(place) => (
        <PlaceRow place={place} distanceKm={place.distanceKm} onPress={() => onPickPlace(place)} />
      )}
      empty={
        areas.length > 0 ? (
          <></>
        ) : (
          <BlankSlate
            art="map-outline"
            title={t(`map.empty.${emptiness}.title`)}
            detail={t(`map.empty.${emptiness}.detail`)}
          >
            {onClearFilters && (
              <Button
                label={t('common.clearFilters')}
                variant="secondary"
                onPress={onClearFilters}
              />
            )}
          </BlankSlate>
        )
      }
    />
  );
}

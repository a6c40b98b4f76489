import { MAX_PLACES_PER_REPLY, type PlaceCluster } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Unloaded } from '@/components/ui/ReadStates';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/app/use-stack';
import type { MapFilters } from '@/hooks/map/use-place-map';
import { useNearestPlaces } from '@/hooks/places/use-nearest-places';
import { space } from '@/theme/tokens';
import { PlaceRow } from './PlaceRow';

interface Props {
  cluster: PlaceCluster;
  filters: MapFilters;
}

/** Lists places that share a pin, such as the shops of one building. */
export function PlacesAtPoint({ cluster: { point, count }, filters }: Props): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const limit = Math.min(count, MAX_PLACES_PER_REPLY);
  const places = useNearestPlaces(point, filters, limit);

  return (
    <>
      <Text role="heading" variant="heading" style={styles.title}>
        {count > limit ? t('map.someAtPoint', { limit, count }) : t('map.atPoint', { count })}
      </Text>
      {!places.data && <Unloaded read={places} />}
      {places.data?.items.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => stack.navigate('PlaceDetail', { placeId: place.id })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg },
});

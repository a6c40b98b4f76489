import { distanceKm, type Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { useStack } from '@/hooks/app/use-stack';
import { useDirections } from '@/hooks/map/use-directions';
import { useWhereabouts } from '@/hooks/map/use-origin';
import { formatKm, joinDetails } from '@/lib/format';
import { space } from '@/theme/tokens';
import { AmenityPills } from './AmenityPills';
import { PlaceStatusPill } from './PlaceStatusPill';

export function PlacePreview({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const openDirections = useDirections();
  // Large text leaves the buttons no room under the facts, which Details shows too.
  const showsFacts = !useHasLargeText();
  const km = distanceKm(useWhereabouts(), place.point);

  return (
    <View style={styles.card}>
      <View>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {place.name}
        </Text>
        <Wrap>
          <Text variant="secondary" color="muted">
            {joinDetails(t(`places.category.${place.category}`), formatKm(km))}
          </Text>
          <PlaceStatusPill status={place.status} />
        </Wrap>
      </View>
      {showsFacts && (
        <Text variant="secondary" color={place.policy ? 'text' : 'muted'} numberOfLines={2}>
          {place.policy || t('places.noPolicy')}
        </Text>
      )}
      {showsFacts && place.amenities.length > 0 && (
        <AmenityPills amenities={place.amenities} oneLine />
      )}
      <ButtonRow>
        <Button
          label={t('places.details')}
          onPress={() => stack.navigate('PlaceDetail', { placeId: place.id })}
        />
        <Button
          label={t('places.directions')}
          icon="navigate-outline"
          variant="secondary"
          onPress={() => openDirections(place)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});

import type { PlaceCategory } from '@wagabout/contract';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AmenityChips } from '@/components/places/AmenityPills';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import type { MapFilters } from '@/hooks/map/use-place-map';
import { pins } from '@/theme/pins';
import { space } from '@/theme/tokens';

const MOST_WANTED_FIRST: PlaceCategory[] = [
  'park',
  'cafe',
  'restaurant',
  'bar',
  'hotel',
  'store',
  'vet',
  'other',
];

interface Props {
  filters: MapFilters;
  onChange(filters: MapFilters): void;
  floating: boolean;
}

export function MapFilterChips({ filters, onChange, floating }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosingAmenities, setIsChoosingAmenities] = useState(false);
  const close = (): void => setIsChoosingAmenities(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={t('map.filters.amenities', { count: filters.amenity.length })}
          selected={filters.amenity.length > 0}
          floating={floating}
          onPress={() => setIsChoosingAmenities(true)}
        />
        {MOST_WANTED_FIRST.map((category) => (
          <Chip
            key={category}
            icon={`${pins[category].icon}-outline`}
            label={t(`map.filters.category.${category}`)}
            selected={filters.category.includes(category)}
            floating={floating}
            onPress={() => onChange({ ...filters, category: xor(filters.category, [category]) })}
          />
        ))}
      </ScrollView>
      {isChoosingAmenities && (
        <Sheet title={t('places.amenities')} onClose={close}>
          <Text variant="secondary" color="muted">
            {t('map.filters.allMustHold')}
          </Text>
          <AmenityChips
            chosen={filters.amenity}
            onChange={(amenity) => onChange({ ...filters, amenity })}
          />
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});

import { amenitySchema, type Amenity } from '@wagabout/contract';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '@/components/ui/Chip';
import { Pill } from '@/components/ui/Pill';
import { Wrap } from '@/components/ui/Wrap';
import type { IconName } from '@/theme/icons';

const ICONS: Record<Amenity, IconName> = {
  water_bowls: 'water-outline',
  treats: 'gift-outline',
  indoor_allowed: 'home-outline',
  patio: 'umbrella-outline',
  off_leash_area: 'tennisball-outline',
  fenced: 'shield-outline',
  waste_bags: 'trash-outline',
};

interface PillsProps {
  amenities: Amenity[];
  /** They scroll sideways, for where height is short. */
  oneLine?: boolean;
}

export function AmenityPills({ amenities, oneLine }: PillsProps): ReactNode {
  const { t } = useTranslation();
  const pills = (
    <Wrap>
      {amenities.map((amenity) => (
        <Pill key={amenity} icon={ICONS[amenity]} label={t(`places.amenity.${amenity}`)} />
      ))}
    </Wrap>
  );
  if (!oneLine) return pills;
  // React Native's own ScrollView loses its drag to a bottom sheet on Android.
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {pills}
    </ScrollView>
  );
}

interface ChipsProps {
  chosen: Amenity[];
  onChange(chosen: Amenity[]): void;
}

/** Every amenity, each of which a tap turns on or off. */
export function AmenityChips({ chosen, onChange }: ChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Wrap>
      {amenitySchema.options.map((amenity) => (
        <Chip
          key={amenity}
          icon={chosen.includes(amenity) ? 'checkmark' : ICONS[amenity]}
          label={t(`places.amenity.${amenity}`)}
          selected={chosen.includes(amenity)}
          onPress={() => onChange(xor(chosen, [amenity]))}
        />
      ))}
    </Wrap>
  );
}

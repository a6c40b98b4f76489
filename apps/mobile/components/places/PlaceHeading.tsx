import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useDistanceWords } from '@/hooks/places/use-distance-words';
import { joinDetails } from '@/lib/format';
import { PlaceStatusPill } from './PlaceStatusPill';

export function PlaceHeading({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { name, category, address, status } = place;
  const distance = useDistanceWords(place);

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="secondary" color="muted" selectable>
          {joinDetails(t(`places.category.${category}`), address)}
        </Text>
      </View>
      <Wrap>
        <PlaceStatusPill status={status} />
        <Pill icon="compass-outline" label={distance} />
      </Wrap>
    </>
  );
}

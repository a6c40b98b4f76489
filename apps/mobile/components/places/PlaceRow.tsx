import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pin } from '@/components/map/Pin';
import { Row } from '@/components/ui/Row';
import { formatKm, joinDetails } from '@/lib/format';

interface Props {
  place: Place;
  distanceKm?: number;
  onPress(): void;
}

export function PlaceRow({ place, distanceKm, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const summary = joinDetails(
    t(`places.category.${place.category}`),
    distanceKm !== undefined && formatKm(distanceKm),
    place.status === 'pending' && t('places.status.pending'),
  );
  return (
    <Row
      leading={<Pin kind={place.category} />}
      title={place.name}
      strong
      detail={`${summary}\n${place.address}`.trim()}
      onPress={onPress}
    />
  );
}

import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadedCard } from '@/components/ui/HeadedCard';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { useStack } from '@/hooks/app/use-stack';
import { joinDetails } from '@/lib/format';
import { pins } from '@/theme/pins';

export function PlaceQueueCard({
  place,
  children,
}: {
  place: Place;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const heading = (
    <Row
      leading={<IconDisc icon={pins[place.category].icon} tone="brand" />}
      title={place.name}
      strong
      detail={joinDetails(t(`places.category.${place.category}`), place.address)}
      onPress={() => navigate('PlaceDetail', { placeId: place.id })}
    />
  );
  return <HeadedCard heading={heading}>{children}</HeadedCard>;
}

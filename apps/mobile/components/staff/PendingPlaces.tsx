import type { PendingPlace } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmenityPills } from '@/components/places/AmenityPills';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button, ButtonRow } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/app/use-stack';
import { usePendingPlaces } from '@/hooks/staff/use-queues';
import { formatAgo } from '@/lib/format';
import { PlaceQueueCard } from './PlaceQueueCard';

export function PendingPlaces(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const { queue, verify } = usePendingPlaces();

  function originOf({ author, sourceCredit, createdAt }: PendingPlace): string {
    const when = formatAgo(createdAt);
    return sourceCredit
      ? t('staff.pending.imported', { source: sourceCredit, when })
      : t('staff.pending.addedBy', { name: author?.displayName ?? t('common.deletedUser'), when });
  }

  return (
    <PagedList
      read={queue}
      hasOwnCard={() => true}
      renderItem={(place) => (
        <PlaceQueueCard key={place.id} place={place}>
          <Text variant="secondary" color={place.policy ? 'text' : 'muted'}>
            {place.policy || t('places.noPolicy')}
          </Text>
          {place.amenities.length > 0 && <AmenityPills amenities={place.amenities} />}
          <Text variant="caption" color="muted">
            {originOf(place)}
          </Text>
          <ButtonRow>
            <Button
              label={t('staff.pending.verify')}
              icon="checkmark"
              onPress={() => verify(place)}
            />
            <Button
              label={t('common.edit')}
              variant="secondary"
              onPress={() => navigate('PlaceEditor', { placeId: place.id })}
            />
            <Button
              label={t('common.remove')}
              variant="danger"
              onPress={() => navigate('RulingEditor', { place })}
            />
          </ButtonRow>
        </PlaceQueueCard>
      )}
      empty={
        <BlankSlate
          art="checkmark-done"
          title={t('staff.pending.empty')}
          detail={t('staff.pending.emptyDetail')}
        />
      }
    />
  );
}

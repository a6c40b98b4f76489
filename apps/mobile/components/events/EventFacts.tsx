import type { Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Wrap } from '@/components/ui/Wrap';
import { useStack } from '@/hooks/app/use-stack';
import { useAddToCalendar } from '@/hooks/events/use-add-to-calendar';
import { useDirections } from '@/hooks/map/use-directions';
import { venueTitle } from '@/lib/events/event-facts';
import { formatEventDay, formatEventHours } from '@/lib/events/event-time';
import { formatKm, joinDetails } from '@/lib/format';

function HostRow({ event: { partner, host, canManage } }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  if (partner) {
    return (
      <Row
        leading={<Icon name="ribbon-outline" color="official" />}
        title={partner.name}
        detail={partner.isOperator ? t('partners.operator') : t('partners.charity')}
        onPress={() => stack.navigate('Partner', { partnerId: partner.id })}
      />
    );
  }
  if (!host) return null;
  if (canManage) return <Row icon="person-outline" title={t('events.detail.youHost')} />;

  const { dog } = host;
  return (
    <Row
      icon="person-outline"
      title={host.displayName}
      detail={dog ? t('events.detail.hostWith', { dog: dog.name }) : t('events.detail.host')}
      onPress={dog ? () => stack.navigate('DogProfile', { dogId: dog.id }) : undefined}
    />
  );
}

/** The time, venue and host, with Add to calendar and Directions. */
export function EventFacts({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const openDirections = useDirections();
  const addToCalendar = useAddToCalendar(event.id);
  const { placeId, point, distanceKm } = event;
  const name = venueTitle(event);

  return (
    <>
      <RowCard>
        <Row icon="time-outline" title={formatEventDay(event)} detail={formatEventHours(event)} />
        <Row
          icon="location-outline"
          title={name}
          detail={joinDetails(
            event.venueName && event.address,
            distanceKm !== null && formatKm(distanceKm),
          )}
          onPress={placeId ? () => stack.navigate('PlaceDetail', { placeId }) : undefined}
        />
        <HostRow event={event} />
      </RowCard>
      {event.status === 'scheduled' && (
        <Wrap>
          <Chip
            icon="calendar-outline"
            label={t('events.detail.addToCalendar')}
            onPress={addToCalendar}
          />
          <Chip
            icon="navigate-outline"
            label={t('places.directions')}
            onPress={() => openDirections({ point, name })}
          />
        </Wrap>
      )}
    </>
  );
}

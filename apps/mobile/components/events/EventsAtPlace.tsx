import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useEventsAtPlace } from '@/hooks/events/use-event-lists';
import { EventRow } from './EventRow';

export function EventsAtPlace({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const events = useEventsAtPlace(placeId);
  if (!events.data?.length) return null;

  return (
    <Section title={t('events.atPlace')}>
      <RowCard>
        {events.data.map((event) => (
          <EventRow key={event.id} event={event} listedAt={events.updatedAt} />
        ))}
      </RowCard>
      <ShowMore read={events} />
    </Section>
  );
}

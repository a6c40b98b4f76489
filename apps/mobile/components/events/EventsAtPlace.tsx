import { eventEndpoints } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { usePagedRead } from '@/hooks/server/use-read';
import { EventRow } from './EventRow';
import { ShowMore } from './ShowMore';

export function EventsAtPlace({ placeId: id }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const events = usePagedRead(
    eventEndpoints.atPlace,
    { params: { id }, query: {} },
    { keepOffline: true },
  );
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

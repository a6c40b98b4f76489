import type { OrganizedQuery } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountPills } from '@/components/events/EventPills';
import { EventRow } from '@/components/events/EventRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import { useOrganizedEvents } from '@/hooks/events/use-event-lists';
import type { ScreenProps } from '@/lib/routes';

export function OrganizerEventsScreen({ navigation }: ScreenProps<'OrganizerEvents'>): ReactNode {
  const { t } = useTranslation();
  const [when, setWhen] = useState<OrganizedQuery['when']>('upcoming');
  const events = useOrganizedEvents(when);
  const publish = (): void => navigation.navigate('EventEditor', { official: true });

  return (
    <Screen>
      <TopBar title={t('partners.organizer.title')}>
        <RoundButton icon="add" label={t('partners.organizer.create')} primary onPress={publish} />
      </TopBar>
      <Pinned>
        <Segments<OrganizedQuery['when']>
          options={['upcoming', 'past']}
          labelOf={(option) => t(`partners.organizer.when.${option}`)}
          value={when}
          onChange={setWhen}
        />
      </Pinned>
      <PagedList
        key={when}
        read={events}
        renderItem={(event) => (
          <EventRow
            event={event}
            listedAt={events.updatedAt}
            pills={<CountPills event={event} />}
          />
        )}
        empty={
          <BlankSlate art="ribbon-outline" title={t(`partners.organizer.empty.${when}`)}>
            <Button label={t('partners.organizer.create')} icon="add" onPress={publish} />
          </BlankSlate>
        }
      />
    </Screen>
  );
}

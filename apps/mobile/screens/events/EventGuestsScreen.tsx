import type { Event } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestRow } from '@/components/events/GuestRow';
import { Banner } from '@/components/ui/Banner';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { RowCard } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { UnloadedScreen } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { Pinned, Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { TopBar } from '@/components/ui/TopBar';
import { useDebounced } from '@/hooks/app/use-debounced';
import { useEvent } from '@/hooks/events/use-event';
import { useEventSharing } from '@/hooks/events/use-event-sharing';
import { useGuests } from '@/hooks/events/use-guests';
import { guestCountsOf } from '@/lib/events/event-facts';
import { joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/lib/routes';

function Guests({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const { shareRoster } = useEventSharing(event);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const guests = useGuests(event, q);
  const { hostCounts } = event;

  return (
    <Screen>
      <TopBar title={t('events.guests.title')}>
        {event.canManage && (
          <RoundButton
            icon="share-outline"
            label={t('events.guests.export')}
            onPress={shareRoster}
          />
        )}
      </TopBar>
      <Pinned>
        <RowCard>
          <SearchBox label={t('events.guests.search')} value={search} onChange={setSearch} />
        </RowCard>
        {hostCounts && event.checkInOpen && (
          <Banner
            icon="checkmark-done"
            tone="brand"
            message={t('events.counts.checkedIn', { count: hostCounts.checkedIn })}
          />
        )}
      </Pinned>
      <PagedList
        read={guests}
        headingOf={({ response }) =>
          joinDetails(
            t(`events.guests.headings.${response}`),
            q === '' && guestCountsOf(event)[response]?.toString(),
          )
        }
        // The key keeps a recycled row from showing another guest's spinner.
        renderItem={(guest) => <GuestRow key={guest.id} event={event} guest={guest} />}
        empty={
          <BlankSlate
            art="people-outline"
            title={q ? t('events.guests.noMatch') : t('events.guests.empty')}
          />
        }
      />
    </Screen>
  );
}

export function EventGuestsScreen({ route }: ScreenProps<'EventGuests'>): ReactNode {
  const read = useEvent(route.params.eventId);
  return read.data ? <Guests event={read.data} /> : <UnloadedScreen read={read} />;
}

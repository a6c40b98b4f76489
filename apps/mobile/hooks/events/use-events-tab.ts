import { eventEndpoints, type Event, type EventsQuery } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useReloadOnReturn } from '@/hooks/app/use-reload-on-return';
import { useStack } from '@/hooks/app/use-stack';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export interface EventsTab {
  view: EventsQuery['view'];
  setView(view: EventsQuery['view']): void;
  officialOnly: boolean;
  toggleOfficial(): void;
  events: PagedRead<Event>;
  host(): Promise<void>;
}

export function useEventsTab(): EventsTab {
  const { t } = useTranslation();
  const stack = useStack();
  const { showMenu } = useOverlays();
  const { partnerName } = useAccount();
  const [view, setView] = useState<EventsQuery['view']>('discover');
  const [officialOnly, setOfficialOnly] = useState(false);
  const query = { view, official: view === 'discover' && officialOnly };
  const events = usePagedRead(eventEndpoints.list, { query }, { keepOffline: true });
  useReloadOnReturn([eventEndpoints.list]);

  async function host(): Promise<void> {
    if (!partnerName) return stack.navigate('EventEditor');

    await showMenu(t('events.create'), [
      {
        label: t('events.kinds.official', { name: partnerName }),
        icon: 'ribbon-outline',
        run: () => stack.navigate('EventEditor', { official: true }),
      },
      {
        label: t('events.kinds.own'),
        icon: 'paw-outline',
        run: () => stack.navigate('EventEditor'),
      },
    ]);
  }

  const toggleOfficial = (): void => setOfficialOnly(!officialOnly);
  return { view, setView, officialOnly, toggleOfficial, events, host };
}

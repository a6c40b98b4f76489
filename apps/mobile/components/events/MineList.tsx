import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import type { EventsTab } from '@/hooks/events/use-events-tab';
import { mineGroupOf } from '@/lib/events/event-facts';
import { portraits } from '@/theme/portraits';
import { EventRow } from './EventRow';

export function MineList({ tab }: { tab: EventsTab }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      read={tab.events}
      headingOf={(event) => t(`events.headings.${mineGroupOf(event)}`)}
      renderItem={(event) => <EventRow event={event} listedAt={tab.events.updatedAt} />}
      empty={
        <BlankSlate
          art={portraits.dachshund}
          title={t('events.empty.mine')}
          detail={t('events.empty.mineDetail')}
        >
          <Button label={t('events.create')} icon="add" onPress={tab.host} />
        </BlankSlate>
      }
    />
  );
}

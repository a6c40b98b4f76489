import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '@/components/chat/InboxButton';
import { DiscoverList } from '@/components/events/DiscoverList';
import { MineList } from '@/components/events/MineList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { LargeTitleBar } from '@/components/ui/TopBar';
import { useEventsTab } from '@/hooks/events/use-events-tab';

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const tab = useEventsTab();
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.Events')}>
        <RoundButton icon="add" label={t('events.create')} primary onPress={tab.host} />
        <InboxButton />
      </LargeTitleBar>
      <Pinned>
        <Segments
          options={['discover', 'mine']}
          labelOf={(view) => t(`events.views.${view}`)}
          value={tab.view}
          onChange={tab.setView}
        />
      </Pinned>
      {tab.view === 'discover' ? <DiscoverList tab={tab} /> : <MineList tab={tab} />}
    </Screen>
  );
}

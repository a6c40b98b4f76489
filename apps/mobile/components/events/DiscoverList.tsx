import { DISCOVER_DAYS } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApproximateLocationBanner } from '@/components/account/ApproximateLocationBanner';
import { RadiusSheet } from '@/components/account/RadiusSheet';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { Wrap } from '@/components/ui/Wrap';
import { useAccount } from '@/hooks/account/use-account';
import type { EventsTab } from '@/hooks/events/use-events-tab';
import { discoverGroupOf } from '@/lib/events/event-facts';
import { formatKm } from '@/lib/format';
import { portraits } from '@/theme/portraits';
import { EventRow } from './EventRow';

export function DiscoverList({ tab }: { tab: EventsTab }): ReactNode {
  const { t } = useTranslation();
  const radius = formatKm(useAccount().radiusKm);
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  return (
    <>
      <PagedList
        read={tab.events}
        header={
          <>
            <ApproximateLocationBanner />
            <Wrap>
              <Chip
                label={t('dogs.radius.within', { distance: radius })}
                opensMenu
                onPress={() => setIsChoosingRadius(true)}
              />
              <Chip
                label={t('events.filter.official')}
                icon="ribbon-outline"
                selected={tab.officialOnly}
                onPress={tab.toggleOfficial}
              />
            </Wrap>
          </>
        }
        headingOf={(event) => t(`events.headings.${discoverGroupOf(event)}`)}
        hasOwnCard={(event) => event.coverKey !== null}
        renderItem={(event) => <EventRow event={event} listedAt={tab.events.updatedAt} featured />}
        empty={
          <BlankSlate
            art={portraits.corgi}
            title={tab.officialOnly ? t('events.empty.official') : t('events.empty.discover')}
            detail={t('events.empty.within', { radius, days: DISCOVER_DAYS })}
          >
            {tab.officialOnly ? (
              <Button
                label={t('events.filter.all')}
                variant="secondary"
                onPress={tab.toggleOfficial}
              />
            ) : (
              <Button label={t('events.create')} icon="add" onPress={tab.host} />
            )}
          </BlankSlate>
        }
      />
      {isChoosingRadius && <RadiusSheet onClose={() => setIsChoosingRadius(false)} />}
    </>
  );
}

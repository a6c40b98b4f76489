import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '@/components/events/EventRow';
import { PartnerHeader } from '@/components/partners/PartnerHeader';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { UnloadedScreen } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useEventsOfPartner } from '@/hooks/events/use-event-lists';
import { usePartner } from '@/hooks/partners/use-partner';
import type { ScreenProps } from '@/lib/routes';

export function PartnerScreen({ route, navigation }: ScreenProps<'Partner'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params.partnerId;
  const partner = usePartner(id);
  const events = useEventsOfPartner(id);
  if (!partner.data) return <UnloadedScreen read={partner} />;

  return (
    <Screen>
      <TopBar>
        {partner.data.canEdit && (
          <RoundButton
            icon="create-outline"
            label={t('partners.edit')}
            onPress={() => navigation.navigate('PartnerEditor', route.params)}
          />
        )}
      </TopBar>
      <PagedList
        read={events}
        header={<PartnerHeader partner={partner.data} />}
        headingOf={() => t('partners.upcoming')}
        renderItem={(event) => <EventRow event={event} listedAt={events.updatedAt} />}
        empty={
          <BlankSlate
            art="calendar-outline"
            title={t('partners.noEvents')}
            detail={t('partners.noEventsDetail')}
          />
        }
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingRow } from '@/components/staff/WaitingRow';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useWaitingCounts } from '@/hooks/staff/use-waiting-counts';
import type { ScreenProps } from '@/lib/routes';
import { countToModerate } from '@/lib/staff/queues';

export function StaffScreen({ navigation: { navigate } }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const { role, partnerId, partnerName } = useAccount();
  const counts = useWaitingCounts();

  return (
    <Screen>
      <TopBar title={t('staff.title')} />
      <ScrollBody>
        <Section title={t('staff.hub.community')}>
          <RowCard>
            <WaitingRow
              icon="shield-checkmark-outline"
              title={t('staff.moderation.title')}
              count={countToModerate(counts)}
              onPress={() => navigate('Moderation')}
            />
            <WaitingRow
              icon="help-buoy-outline"
              title={t('support.staff.title')}
              count={counts.openTickets}
              onPress={() => navigate('StaffTickets')}
            />
          </RowCard>
        </Section>
        {partnerId !== null && partnerName !== null && (
          <Section title={partnerName}>
            <RowCard>
              <Row
                icon="calendar-outline"
                title={t('partners.organizer.title')}
                onPress={() => navigate('OrganizerEvents')}
              />
              <Row
                icon="pricetag-outline"
                title={t('offers.staff.title')}
                onPress={() => navigate('StaffOffers')}
              />
              <Row
                icon="ribbon-outline"
                title={t('staff.hub.organization')}
                onPress={() => navigate('PartnerEditor', { partnerId })}
              />
            </RowCard>
          </Section>
        )}
        {role === 'staff' && (
          <Section title={t('staff.hub.operatorOnly')}>
            <RowCard>
              <Row
                icon="person-remove-outline"
                title={t('staff.suspended.title')}
                onPress={() => navigate('SuspendedOwners')}
              />
              <Row
                icon="time-outline"
                title={t('staff.record.title')}
                onPress={() => navigate('StaffActions')}
              />
            </RowCard>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

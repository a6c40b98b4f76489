import { pageEndpoints } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationToggles } from '@/components/account/NotificationToggles';
import { RadiusSheet } from '@/components/account/RadiusSheet';
import { NotificationsOffBanner } from '@/components/notifications/NotificationsOffBanner';
import { RowCard } from '@/components/ui/Card';
import { DangerRow, Row } from '@/components/ui/Row';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useDeleteAccount } from '@/hooks/account/use-delete-account';
import { useServices } from '@/hooks/app/use-services';
import { useStack } from '@/hooks/app/use-stack';
import { formatKm } from '@/lib/format';

const PAGES = ['terms', 'privacy', 'credits'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const { links, serverUrl } = useServices();
  const account = useAccount();
  const deleteAccount = useDeleteAccount();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  return (
    <Screen>
      <TopBar title={t('account.settings.title')} />
      <ScrollBody>
        <RowCard>
          <Row
            icon="person-outline"
            title={t('account.profile.title')}
            value={account.displayName}
            onPress={() => navigate('ProfileEditor')}
          />
          <Row
            icon="locate-outline"
            title={t('account.settings.radius')}
            value={formatKm(account.radiusKm)}
            onPress={() => setIsChoosingRadius(true)}
          />
        </RowCard>
        <NotificationsOffBanner about="activity" />
        <Section title={t('account.settings.notifications')}>
          <NotificationToggles />
        </Section>
        <Section title={t('account.settings.about')}>
          <RowCard>
            {PAGES.map((page) => (
              <Row
                key={page}
                title={t(`account.settings.pages.${page}`)}
                onPress={() => links.openInBrowser(serverUrl + pageEndpoints[page].path)}
              />
            ))}
          </RowCard>
        </Section>
        <RowCard>
          <DangerRow label={t('account.remove.action')} onPress={deleteAccount} />
        </RowCard>
      </ScrollBody>
      {isChoosingRadius && <RadiusSheet onClose={() => setIsChoosingRadius(false)} />}
    </Screen>
  );
}

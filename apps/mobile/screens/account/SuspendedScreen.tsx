import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Card, RowCard } from '@/components/ui/Card';
import { DangerRow, Row } from '@/components/ui/Row';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Bar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useDeleteAccount } from '@/hooks/account/use-delete-account';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useStack } from '@/hooks/app/use-stack';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const { suspensionReason } = useAccount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  return (
    <Screen>
      <Bar />
      <ScrollBody>
        <BlankSlate
          art="pause-circle-outline"
          title={t('account.suspended.title')}
          detail={t('account.suspended.detail')}
        />
        <Section title={t('account.suspended.reason')}>
          <Card>
            <Text>{suspensionReason}</Text>
          </Card>
        </Section>
        <RowCard>
          <Row
            icon="help-buoy-outline"
            title={t('account.suspended.support')}
            onPress={() => navigate('Support')}
          />
          <Row icon="log-out-outline" title={t('account.signOut.action')} onPress={signOut} />
        </RowCard>
        <RowCard>
          <DangerRow label={t('account.remove.action')} onPress={deleteAccount} />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

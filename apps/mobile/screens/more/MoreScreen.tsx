import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '@/components/chat/InboxButton';
import { Avatar } from '@/components/photos/Avatar';
import { StaffEntry } from '@/components/staff/StaffEntry';
import { RowCard } from '@/components/ui/Card';
import { DangerRow, Row } from '@/components/ui/Row';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { LargeTitleBar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useStack } from '@/hooks/app/use-stack';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const account = useAccount();
  const dogs = useMyDogs().data ?? [];
  const signOut = useSignOut();

  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.More')}>
        <InboxButton />
      </LargeTitleBar>
      <ScrollBody>
        <RowCard>
          <Row
            leading={<Avatar photoKey={dogs[0]?.photoKeys[0]} size={56} />}
            title={account.displayName}
            strong
            detail={account.homeCity}
            onPress={() => navigate('ProfileEditor')}
          />
          <Row
            icon="paw-outline"
            title={t('myDogs.title')}
            value={dogs.map((dog) => dog.name).join(', ')}
            onPress={() => navigate('MyDogs')}
          />
        </RowCard>
        {account.role !== 'owner' && <StaffEntry />}
        <RowCard>
          <Row icon="newspaper-outline" title={t('news.title')} onPress={() => navigate('News')} />
          <Row
            icon="pricetag-outline"
            title={t('offers.title')}
            onPress={() => navigate('Offers')}
          />
        </RowCard>
        <RowCard>
          <Row
            icon="settings-outline"
            title={t('account.settings.title')}
            onPress={() => navigate('Settings')}
          />
          <Row
            icon="ban-outline"
            title={t('safety.blocked.title')}
            onPress={() => navigate('BlockedOwners')}
          />
          <Row
            icon="help-buoy-outline"
            title={t('support.title')}
            onPress={() => navigate('Support')}
          />
        </RowCard>
        <RowCard>
          <DangerRow label={t('account.signOut.action')} onPress={signOut} />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

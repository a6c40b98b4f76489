import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { TopBar } from '@/components/ui/TopBar';
import { useBlockedOwners } from '@/hooks/safety/use-blocked-owners';

export function BlockedOwnersScreen(): ReactNode {
  const { t } = useTranslation();
  const { owners, unblock } = useBlockedOwners();

  return (
    <Screen>
      <TopBar title={t('safety.blocked.title')} />
      <PagedList
        read={owners}
        renderItem={(owner) => (
          <Row
            leading={<Avatar photoKey={owner.dog?.photoKey} />}
            title={owner.displayName}
            strong
            detail={owner.dog?.name}
            trailing={
              <TextButton
                key={owner.id}
                label={t('safety.unblock.action')}
                onPress={() => unblock(owner)}
              />
            }
          />
        )}
        empty={
          <BlankSlate
            art="shield-checkmark-outline"
            title={t('safety.blocked.empty')}
            detail={t('safety.blocked.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button, ButtonRow } from '@/components/ui/Button';
import { HeadedCard } from '@/components/ui/HeadedCard';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useBlockedOwners } from '@/hooks/safety/use-blocked-owners';

export function BlockedOwnersScreen(): ReactNode {
  const { t } = useTranslation();
  const { owners, report, unblock } = useBlockedOwners();

  return (
    <Screen>
      <TopBar title={t('safety.blocked.title')} />
      <PagedList
        read={owners}
        hasOwnCard={() => true}
        renderItem={(owner) => (
          <HeadedCard
            key={owner.id}
            heading={
              <Row
                leading={<Avatar photoKey={owner.dog?.photoKey} />}
                title={owner.displayName}
                strong
                detail={owner.dog?.name}
              />
            }
          >
            <ButtonRow>
              <Button
                label={t('safety.menu.report')}
                variant="secondary"
                onPress={() => report(owner)}
              />
              <Button
                label={t('safety.unblock.action')}
                variant="secondary"
                onPress={() => unblock(owner)}
              />
            </ButtonRow>
          </HeadedCard>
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

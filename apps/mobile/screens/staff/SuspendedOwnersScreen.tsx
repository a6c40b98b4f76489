import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { TopBar } from '@/components/ui/TopBar';
import { useSuspendedOwners } from '@/hooks/staff/use-suspended-owners';
import { formatDate } from '@/lib/format';

export function SuspendedOwnersScreen(): ReactNode {
  const { t } = useTranslation();
  const { owners, reinstate } = useSuspendedOwners();

  return (
    <Screen>
      <TopBar title={t('staff.suspended.title')} />
      <PagedList
        read={owners}
        renderItem={(owner) => (
          <Row
            title={owner.displayName}
            strong
            detail={`${owner.reason}\n${t('staff.suspended.since', { date: formatDate(owner.suspendedAt) })}`}
            aside={
              <TextButton
                key={owner.id}
                label={t('staff.suspended.reinstate.action')}
                onPress={() => reinstate(owner)}
              />
            }
          />
        )}
        empty={
          <BlankSlate
            art="people-outline"
            title={t('staff.suspended.empty')}
            detail={t('staff.suspended.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffActionRow } from '@/components/staff/StaffActionRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useStaffActions } from '@/hooks/staff/use-staff-actions';
import { formatDate } from '@/lib/format';

export function StaffActionsScreen(): ReactNode {
  const { t } = useTranslation();
  const actions = useStaffActions();

  return (
    <Screen>
      <TopBar title={t('staff.record.title')} />
      <PagedList
        read={actions}
        headingOf={(action) => formatDate(action.createdAt)}
        renderItem={(action) => <StaffActionRow action={action} />}
        empty={
          <BlankSlate
            art="time-outline"
            title={t('staff.record.empty')}
            detail={t('staff.record.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}

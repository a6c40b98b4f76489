import { ALERT_RADIUS_KM, type Report } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApproximateLocationBanner } from '@/components/account/ApproximateLocationBanner';
import { InboxButton } from '@/components/chat/InboxButton';
import { NotificationsOffBanner } from '@/components/notifications/NotificationsOffBanner';
import { ReportButton } from '@/components/reports/ReportButton';
import { ReportCard } from '@/components/reports/ReportCard';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { LargeTitleBar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useStack } from '@/hooks/app/use-stack';
import { useAlerts } from '@/hooks/reports/use-reports';
import { portraits } from '@/theme/portraits';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const account = useAccount();
  const reports = useAlerts();
  const isOwn = (report: Report): boolean => report.reporterId === account.id;
  const headingOf = (report: Report): string =>
    isOwn(report) ? t('reports.yours') : t('reports.nearby');

  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.Alerts')}>
        <ReportButton onPress={() => navigate('ReportEditor')} />
        <InboxButton />
      </LargeTitleBar>
      <PagedList
        read={reports}
        header={
          <>
            <NotificationsOffBanner />
            <ApproximateLocationBanner />
          </>
        }
        headingOf={reports.data?.some(isOwn) ? headingOf : undefined}
        hasOwnCard={() => true}
        renderItem={(report) => (
          <ReportCard
            report={report}
            isOwn={isOwn(report)}
            onPress={() => navigate('ReportDetail', { reportId: report.id })}
          />
        )}
        empty={
          <BlankSlate
            art={portraits.labrador}
            title={t('reports.empty')}
            detail={t('reports.emptyDetail', { km: ALERT_RADIUS_KM })}
          />
        }
      />
    </Screen>
  );
}

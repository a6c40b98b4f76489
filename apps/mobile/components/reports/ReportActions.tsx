import type { Report } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useOwnReport } from '@/hooks/reports/use-own-report';

export function ReporterBar({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { renew, resolve } = useOwnReport(report.id);
  if (report.status === 'resolved') return null;

  return (
    <BottomBar>
      <ButtonRow>
        <Button label={t('reports.renew')} variant="secondary" onPress={renew} />
        <Button label={t('reports.resolve.action')} onPress={resolve} />
      </ButtonRow>
    </BottomBar>
  );
}

export function ContactBar({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const openChat = useOpenChat();
  if (!report.canMessage) return null;

  return (
    <BottomBar>
      <Button
        label={t('common.messageOwner', { name: report.reporterName })}
        icon="chatbubble-outline"
        onPress={() => openChat(report.reporterId)}
      />
    </BottomBar>
  );
}

import { reportEndpoints } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useWrite } from '@/hooks/server/use-write';
import { REPORT_READS } from '@/lib/cache/outdated-reads';
import { formatDate } from '@/lib/format';

interface OwnReport {
  renew(): Promise<void>;
  resolve(): Promise<void>;
}

export function useOwnReport(id: string): OwnReport {
  const { t } = useTranslation();
  const stack = useStack();
  const { confirm, toast } = useOverlays();
  const renewReport = useWrite(reportEndpoints.renew, REPORT_READS);
  const resolveReport = useWrite(reportEndpoints.resolve, REPORT_READS);

  async function renew(): Promise<void> {
    const { expiresAt } = await renewReport({ params: { id } });
    toast(t('reports.renewed', { date: formatDate(expiresAt) }));
  }

  async function resolve(): Promise<void> {
    const confirmed = await confirm({
      title: t('reports.resolve.title'),
      message: t('reports.resolve.message'),
      confirmLabel: t('reports.resolve.confirm'),
    });
    if (!confirmed) return;
    await resolveReport({ params: { id } });
    if (stack.isFocused()) stack.goBack();
    toast(t('reports.resolve.done'));
  }

  return { renew, resolve };
}

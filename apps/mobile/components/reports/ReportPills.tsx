import type { Report } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

export function ReportPills({ report: { type, status } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Pill label={t(`reports.type.${type}`)} tone={type === 'lost' ? 'danger' : 'brand'} />
      {status !== 'open' && <Pill label={t(`reports.status.${status}`)} />}
    </>
  );
}

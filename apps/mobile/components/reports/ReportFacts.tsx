import type { Report } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointMap } from '@/components/map/PointMap';
import { Card, RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useContactMenu } from '@/hooks/reports/use-contact-menu';
import { formatKm, formatMoment, joinDetails } from '@/lib/format';
import { describeExpiry, describeSighting } from '@/lib/reports/report-words';
import { ReportPills } from './ReportPills';

export function ReportFacts({ report, isOwn }: { report: Report; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const openContactMenu = useContactMenu();
  const { dog, distanceKm, contactText } = report;
  const distance = distanceKm !== null && t('reports.away', { distance: formatKm(distanceKm) });

  return (
    <>
      <Wrap>
        <Text role="heading" variant="title">
          {dog?.name ?? t(`reports.unnamed.${report.type}`)}
        </Text>
        <ReportPills report={report} />
      </Wrap>
      {dog && (
        <Text color="muted">
          {joinDetails(dog.breed, t(`myDogs.sex.${dog.sex}`), t(`myDogs.size.${dog.size}`))}
        </Text>
      )}
      <Card>
        <Text selectable>{report.description}</Text>
      </Card>
      <RowCard>
        <Row
          icon="person-outline"
          title={
            isOwn
              ? t('reports.reportedByYou')
              : t('reports.reportedBy', { name: report.reporterName })
          }
          detail={isOwn ? describeExpiry(report) : null}
        />
        {contactText !== null && (
          <Row
            icon="call-outline"
            title={contactText}
            detail={t('reports.contact.hint')}
            onPress={() => openContactMenu(contactText)}
          />
        )}
      </RowCard>
      <RowCard>
        <Row
          icon="time-outline"
          title={describeSighting(report)}
          detail={joinDetails(formatMoment(report.lastSeenAt), distance)}
        />
        <PointMap point={report.lastSeenPoint} pin={report.type} />
      </RowCard>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { ContactBar, ReporterBar } from '@/components/reports/ReportActions';
import { ReportFacts } from '@/components/reports/ReportFacts';
import { StaleBanner, UnloadedScreen } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { TopBar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useReport } from '@/hooks/reports/use-reports';
import type { ScreenProps } from '@/lib/routes';

export function ReportDetailScreen({ route, navigation }: ScreenProps<'ReportDetail'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const read = useReport(route.params.reportId);
  if (!read.data) return <UnloadedScreen read={read} />;

  const report = read.data;
  const isOwn = report.reporterId === account.id;
  const { photoKey } = report;
  const photo = (
    <Tappable
      aria-label={t('reports.viewPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { photoKey })}
    >
      <Photo photoKey={photoKey} size="full" style={styles.photo} />
    </Tappable>
  );

  return (
    <Screen>
      <ScrollBody hero={photo}>
        <StaleBanner read={read} />
        <ReportFacts report={report} isOwn={isOwn} />
      </ScrollBody>
      <TopBar floating>
        {!isOwn && (
          <RoundButton
            icon="flag-outline"
            label={t('reports.flag')}
            floating
            onPress={() =>
              navigation.navigate('FlagEditor', { targetType: 'report', targetId: report.id })
            }
          />
        )}
      </TopBar>
      {isOwn ? <ReporterBar report={report} /> : <ContactBar report={report} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.15 },
});

import type { Report } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { formatKm, joinDetails } from '@/lib/format';
import { describeExpiry, describeSighting } from '@/lib/reports/report-words';
import { radius, space } from '@/theme/tokens';
import { ReportPills } from './ReportPills';

interface Props {
  report: Report;
  isOwn: boolean;
  onPress(): void;
}

export function ReportCard({ report, isOwn, onPress }: Props): ReactNode {
  const distance = report.distanceKm !== null && formatKm(report.distanceKm);
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <Photo photoKey={report.photoKey} style={styles.photo} />
      <View style={styles.words}>
        <Wrap>
          <ReportPills report={report} />
          {report.dog && <Text variant="strong">{report.dog.name}</Text>}
        </Wrap>
        <Text variant="secondary" numberOfLines={2}>
          {report.description}
        </Text>
        <Text variant="caption" color="muted">
          {isOwn ? describeExpiry(report) : joinDetails(describeSighting(report), distance)}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  photo: { width: 96, height: 96, borderRadius: radius.md },
  words: { flex: 1, gap: space.xs },
});

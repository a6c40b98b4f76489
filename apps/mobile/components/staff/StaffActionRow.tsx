import type { StaffAction } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatTimeOfDay, joinDetails } from '@/lib/format';
import { space } from '@/theme/tokens';

export function StaffActionRow({ action }: { action: StaffAction }): ReactNode {
  const { t } = useTranslation();
  const { kind, title, ownerName, reason, actorName, partnerName, createdAt } = action;
  const subject = joinDetails(title, ownerName !== title && ownerName);
  return (
    <View accessible style={styles.row}>
      <Text variant="strong">{t(`staff.record.kind.${kind}`)}</Text>
      {subject ? <Text variant="secondary">{subject}</Text> : null}
      {reason ? (
        <Text variant="secondary" color="muted">
          {t('staff.record.reason', { reason })}
        </Text>
      ) : null}
      <Text variant="caption" color="muted">
        {joinDetails(actorName ?? t('common.deletedUser'), partnerName, formatTimeOfDay(createdAt))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});

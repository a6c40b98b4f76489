import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { useStack } from '@/hooks/app/use-stack';
import { useWaitingCounts } from '@/hooks/staff/use-waiting-counts';
import { countToModerate } from '@/lib/staff/queues';
import { WaitingRow } from './WaitingRow';

/** The row on the More tab that opens the Staff screens. */
export function StaffEntry(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const counts = useWaitingCounts();
  return (
    <RowCard>
      <WaitingRow
        icon="shield-checkmark-outline"
        title={t('staff.title')}
        count={countToModerate(counts) + counts.openTickets}
        onPress={() => navigate('Staff')}
      />
    </RowCard>
  );
}

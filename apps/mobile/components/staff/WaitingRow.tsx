import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useStack } from '@/hooks/app/use-stack';
import { useWaitingCounts } from '@/hooks/staff/use-waiting-counts';
import { countToModerate } from '@/lib/staff/queues';
import type { IconName } from '@/theme/icons';

interface Props {
  icon: IconName;
  title: string;
  count: number;
  onPress(): void;
}

/** A row that says how much work waits behind it. */
export function WaitingRow({ count, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      trailing={
        <>
          <CountBadge count={count} />
          <Icon name="chevron-forward" color="muted" size={18} />
        </>
      }
    />
  );
}

/** More's way in to the Staff screens. */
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

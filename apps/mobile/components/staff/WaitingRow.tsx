import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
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

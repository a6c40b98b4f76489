import { suspensionEndpoints, type SuspendedOwner } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useWrite } from '@/hooks/server/use-write';
import { RULING_READS } from '@/lib/cache/outdated-reads';

interface SuspendedOwners {
  owners: PagedRead<SuspendedOwner>;
  reinstate(owner: SuspendedOwner): Promise<void>;
}

export function useSuspendedOwners(): SuspendedOwners {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const owners = usePagedRead(suspensionEndpoints.list, { query: {} });
  const reinstateOwner = useWrite(suspensionEndpoints.reinstate, RULING_READS);

  async function reinstate({ id, displayName: name }: SuspendedOwner): Promise<void> {
    const confirmed = await confirm({
      title: t('staff.suspended.reinstate.title', { name }),
      message: t('staff.suspended.reinstate.message'),
      confirmLabel: t('staff.suspended.reinstate.action'),
    });
    if (confirmed) await reinstateOwner({ params: { id } });
  }

  return { owners, reinstate };
}

import { safetyEndpoints, type BlockedOwner } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSession } from '@/hooks/app/use-session';
import { useStack } from '@/hooks/app/use-stack';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useWrite } from '@/hooks/server/use-write';

interface BlockedOwners {
  owners: PagedRead<BlockedOwner>;
  report(owner: BlockedOwner): void;
  unblock(owner: BlockedOwner): Promise<void>;
}

export function useBlockedOwners(): BlockedOwners {
  const { t } = useTranslation();
  const stack = useStack();
  const { queryClient } = useSession();
  const { confirm } = useOverlays();
  const owners = usePagedRead(safetyEndpoints.blocked, { query: {} });
  const unblockOwner = useWrite(safetyEndpoints.unblock);

  function report({ id, conversationId }: BlockedOwner): void {
    stack.navigate('FlagEditor', {
      targetType: 'user',
      targetId: id,
      conversationId: conversationId ?? undefined,
    });
  }

  async function unblock({ id: userId, displayName: name }: BlockedOwner): Promise<void> {
    const confirmed = await confirm({
      title: t('safety.unblock.title', { name }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.action'),
    });
    if (!confirmed) return;
    await unblockOwner({ params: { userId } });
    void queryClient.invalidateQueries();
  }

  return { owners, report, unblock };
}

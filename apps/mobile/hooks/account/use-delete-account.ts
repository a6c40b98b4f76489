import { accountEndpoints } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSessionState } from '@/hooks/app/use-session';
import { useWrite } from '@/hooks/server/use-write';

export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const { end } = useSessionState();
  const { confirm } = useOverlays();
  const remove = useWrite(accountEndpoints.remove);

  return async () => {
    const confirmed = await confirm({
      title: t('account.remove.title'),
      message: t('account.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await remove({});
    await end();
  };
}

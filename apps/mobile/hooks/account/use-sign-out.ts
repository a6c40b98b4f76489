import { accountEndpoints } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSession, useSessionState } from '@/hooks/app/use-session';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { api } = useSession();
  const { end } = useSessionState();
  const { confirm } = useOverlays();

  return async () => {
    const confirmed = await confirm({
      title: t('more.signOut.title'),
      message: t('more.signOut.message'),
      confirmLabel: t('more.signOut.action'),
      destructive: true,
    });
    // The phone forgets the token whether or not the server can be told.
    if (confirmed) await Promise.allSettled([api.call(accountEndpoints.signOut, {}), end()]);
  };
}

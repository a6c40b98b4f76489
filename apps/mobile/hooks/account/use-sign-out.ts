import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSessionState } from '@/hooks/app/use-session';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { signOut } = useSessionState();
  const { confirm } = useOverlays();

  return async () => {
    const confirmed = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      destructive: true,
    });
    if (confirmed) await signOut();
  };
}

import { accountEndpoints } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';
import { useSession, useSessionState } from '@/hooks/app/use-session';
import { isRefusal, messageOf } from '@/lib/api/api-error';
import { destinationOfLink, destinationSchema } from '@/lib/notifications/destination';
import { useOpenDestination } from './use-open-destination';

/** Takes the owner to what brought them into the app: a link, or a tapped notification. */
export function useArrivals(): void {
  const { t } = useTranslation();
  const { push, serverUrl } = useServices();
  const { api } = useSession();
  const { pendingLink, setPendingLink } = useSessionState();
  const { confirm, toast } = useOverlays();
  const open = useOpenDestination();

  async function arriveAt(target: unknown): Promise<void> {
    const { data: destination } = destinationSchema.safeParse(target);
    try {
      if (destination) await open(destination);
    } catch (error) {
      if (isRefusal(error)) return toast(error.message);
      const triesAgain = await confirm({
        title: t('notifications.links.failed'),
        message: messageOf(error),
        confirmLabel: t('common.tryAgain'),
      });
      if (triesAgain) await arriveAt(target);
    }
  }

  const followTap = useEffectEvent(arriveAt);
  useEffect(() => push.onTap((data) => void followTap(data)), [push]);

  const followLink = useEffectEvent(async (link: string) => {
    await arriveAt(destinationOfLink(link, serverUrl));
    await setPendingLink(null);
    // Home may have opened from the phone's copy, on a session that has since ended.
    await api.call(accountEndpoints.get, {}).catch(async (error: unknown) => {
      if (isRefusal(error) && error.status === 401) await setPendingLink(link);
    });
  });
  useEffect(() => {
    if (pendingLink) void followLink(pendingLink);
  }, [pendingLink]);
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';
import { useSessionState } from '@/hooks/app/use-session';
import { isRefusal, messageOf } from '@/lib/api/api-error';
import { destinationOfLink, destinationSchema } from '@/lib/notifications/destination';
import { useOpenDestination } from './use-open-destination';

/** Takes the owner to what brought them into the app: a link, or a tapped notification. */
export function useArrivals(): void {
  const { t } = useTranslation();
  const { push, serverUrl } = useServices();
  const { pendingLink, setPendingLink } = useSessionState();
  const { confirm, toast } = useOverlays();
  const open = useOpenDestination();

  /** Resolves to false when the session turns out to have ended. */
  async function arriveAt(target: unknown): Promise<boolean> {
    const { data: destination } = destinationSchema.safeParse(target);
    try {
      if (destination) await open(destination);
      return true;
    } catch (error) {
      if (isRefusal(error)) {
        toast(error.message);
        return error.status !== 401;
      }
      const triesAgain = await confirm({
        title: t('notifications.links.failed'),
        message: messageOf(error),
        confirmLabel: t('common.tryAgain'),
      });
      return triesAgain ? arriveAt(target) : true;
    }
  }

  const followTap = useEffectEvent(arriveAt);
  useEffect(() => push.onTap((data) => void followTap(data)), [push]);

  const followLink = useEffectEvent(async (link: string) => {
    if (await arriveAt(destinationOfLink(link, serverUrl))) await setPendingLink(null);
  });
  useEffect(() => {
    if (pendingLink) void followLink(pendingLink);
  }, [pendingLink]);
}

import { useEffect } from 'react';
import { useServices } from '@/hooks/app/use-services';
import { useSessionState } from '@/hooks/app/use-session';
import { destinationOfLink } from '@/lib/notifications/destination';

/** Keeps each link that opens the app, signed in or not, until `useArrivals` can follow it. */
export function useIncomingLinks(): void {
  const { links, serverUrl } = useServices();
  const { setPendingLink } = useSessionState();

  useEffect(
    () =>
      links.onOpen((url) => {
        if (destinationOfLink(url, serverUrl)) void setPendingLink(url);
      }),
    [links, serverUrl, setPendingLink],
  );
}

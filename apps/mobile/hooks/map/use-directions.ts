import { directionsEndpoints, mapsLinksTo, type Point } from '@wagabout/contract';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';

/** Returns a function that opens the way to a point in the phone's own maps app. */
export function useDirections(): (destination: { point: Point; name: string }) => Promise<void> {
  const { api } = useSession();
  const { links } = useServices();
  return async ({ point, name }) => {
    const way = await api
      .call(directionsEndpoints.get, { query: { ...point, name } })
      // The maps app may work where our server cannot be reached.
      .catch(() => ({ links: mapsLinksTo(point, name) }));
    await links.openInOtherApp(Platform.OS === 'android' ? way.links.android : way.links.ios);
  };
}

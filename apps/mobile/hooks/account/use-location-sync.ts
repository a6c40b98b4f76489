import { useQueryClient, type Query } from '@tanstack/react-query';
import { accountEndpoints, distanceKm, type Point } from '@wagabout/contract';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSession } from '@/hooks/app/use-session';
import { createLocationStore } from '@/stores/location-store';
import { useAccount, useSetAccount } from './use-account';
import { useLocating, useLocation } from './use-location';

/** Two fixes taken in one spot differ by less than this. */
const SMALLEST_MOVE_KM = 0.1;

function useSendPosition(): void {
  const { api, own } = useSession();
  const store = own(createLocationStore);
  const account = useAccount();
  const setAccount = useSetAccount();
  const { position, locatedAt } = useLocation();
  const isOnline = useIsOnline();

  const send = useEffectEvent(async (point: Point | null): Promise<void> => {
    if (!point && !account.lastPoint) return;
    const { origin, lastPoint, lastPointAt } = await (point
      ? api.call(accountEndpoints.setLocation, { body: point })
      : api.call(accountEndpoints.clearLocation, {}));
    setAccount({ origin, lastPoint, lastPointAt });
  });

  useEffect(() => {
    if (!isOnline || position === undefined || locatedAt === null) return;
    // After a failure the old origin serves until the next fix.
    void send(position)
      .catch(noop)
      .then(() => store.setState((state) => ({ isOriginCurrent: state.locatedAt !== null })));
  }, [position, locatedAt, isOnline, store]);
}

function useRefreshOnMove(): void {
  const queryClient = useQueryClient();
  const { origin } = useAccount();
  const originOfReads = useRef(origin);

  useEffect(() => {
    const before = originOfReads.current;
    if (!origin || (before && distanceKm(before, origin) < SMALLEST_MOVE_KM)) return;
    originOfReads.current = origin;

    const reads = { predicate: ({ queryKey }: Query) => queryKey[0] !== accountEndpoints.get.path };
    void queryClient.cancelQueries(reads).then(() => queryClient.invalidateQueries(reads));
  }, [origin, queryClient]);
}

/** Keeps the owner's origin where the phone is, and the screens measured from it. */
export function useLocationSync(): void {
  useLocating();
  useSendPosition();
  useRefreshOnMove();
}

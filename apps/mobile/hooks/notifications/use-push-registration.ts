import {
  accountEndpoints,
  eventEndpoints,
  eventGuestEndpoints,
  reportEndpoints,
  ticketEndpoints,
  wagEndpoints,
} from '@wagabout/contract';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';
import { useFrame } from '@/hooks/server/use-frame';
import { usePushPermission } from './use-push-permission';

const HAS_ASKED_KEY = 'asked-for-notifications';

/** Besides a message, these leave the owner waiting to hear from someone. */
const WRITES_THAT_AWAIT_NEWS: unknown[] = [
  wagEndpoints.send,
  eventEndpoints.create,
  eventGuestEndpoints.rsvp,
  reportEndpoints.create,
  ticketEndpoints.create,
];

/** Asks for permission once the owner awaits a reply, and registers the phone once it is given. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { api, queryClient, storage } = useSession();
  const account = useAccount();
  const { permission, ask } = usePushPermission();

  async function askOnce(): Promise<void> {
    if (permission !== 'undetermined' || (await storage.getItem(HAS_ASKED_KEY))) return;
    await storage.setItem(HAS_ASKED_KEY, 'yes');
    await ask();
  }

  useFrame('message.new', ({ senderId }) => {
    if (senderId === account.id) askOnce().catch(noop);
  });

  const askAfter = useEffectEvent((endpoint: unknown) => {
    if (WRITES_THAT_AWAIT_NEWS.includes(endpoint)) askOnce().catch(noop);
  });
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const hasSucceeded = event.type === 'updated' && event.action.type === 'success';
        if (hasSucceeded) askAfter(event.mutation.meta?.endpoint);
      }),
    [queryClient],
  );

  const register = useEffectEvent(async () => {
    const pushId = await push.register();
    if (pushId !== account.pushId) await api.call(accountEndpoints.update, { body: { pushId } });
  });
  useEffect(() => {
    // If this fails, the next start tries again.
    if (permission === 'granted') register().catch(noop);
  }, [permission]);
}

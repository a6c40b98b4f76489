import { createApiClient } from '@/lib/api/client';
import type { Services } from '@/services/services';
import { createPresenter } from './presenter';

/** Shows what has arrived, when the system wakes the app with no screen and so no session. */
export async function catchUpInBackground(services: Services): Promise<void> {
  const { push, storage, tokenStorage } = services;
  const token = await tokenStorage.read();
  if (!token) return;

  await createPresenter({
    api: createApiClient(services, { token, onRejected: () => void push.unregister() }),
    push,
    storage,
    isSignedIn: async () => (await tokenStorage.read()) === token,
    chatOnScreen: () => null,
  }).catchUp();
}

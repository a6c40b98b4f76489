import { NOTIFICATION_BATCH_SIZE, notificationEndpoints, photoEndpoints } from '@wagabout/contract';
import type { Notification } from '@wagabout/contract';
import { chunk } from 'es-toolkit/array/chunk';
import { Mutex } from 'es-toolkit/promise/mutex';
import type { ApiClient } from '@/lib/api/client';
import type { PushGateway } from '@/services/push';
import type { KeyValueStorage } from '@/services/storage';
import { planPushes, type PlannedPush } from './plan-pushes';

const SHOWN_IDS_KEY = 'shown-notifications';
const SHOWN_IDS_KEPT = 500;

interface Surroundings {
  api: ApiClient;
  push: PushGateway;
  storage: KeyValueStorage;
  isSignedIn(): boolean | Promise<boolean>;
  chatOnScreen(): string | null;
}

export interface Presenter {
  /** Shows a notification that has just arrived. */
  present(notification: Notification): Promise<void>;
  /** Shows what arrived while the app was not listening. */
  catchUp(): Promise<void>;
}

async function fetchUnshown(api: ApiClient, cursor?: string): Promise<Notification[]> {
  const { items, nextCursor } = await api.call(notificationEndpoints.unshown, {
    query: { cursor },
  });
  return nextCursor ? [...items, ...(await fetchUnshown(api, nextCursor))] : items;
}

/** An alert whose photo will not load is shown without it. */
function fetchPhoto(api: ApiClient, key: string): Promise<Uint8Array | undefined> {
  return api
    .download(photoEndpoints.get, { params: { key }, query: { size: 'thumb' } })
    .catch(() => undefined);
}

/** Turns the server's notifications into the system's, each of them once. */
export function createPresenter(surroundings: Surroundings): Presenter {
  const { api, push, storage, isSignedIn, chatOnScreen } = surroundings;
  const turn = new Mutex();

  async function show({ photoKey, ...content }: PlannedPush): Promise<void> {
    if (content.id === chatOnScreen()) return;
    const jpeg = photoKey ? await fetchPhoto(api, photoKey) : undefined;
    if (await isSignedIn()) await push.show({ ...content, jpeg });
  }

  // The socket and a catch-up can bring the same one, and an acknowledgement can be lost.
  async function showNew(notifications: Notification[]): Promise<void> {
    const shownIds: string[] = JSON.parse((await storage.getItem(SHOWN_IDS_KEY)) ?? '[]');
    const fresh = notifications.filter(({ id }) => !shownIds.includes(id));
    for (const planned of planPushes(fresh)) await show(planned);

    if (fresh.length === 0 || !(await isSignedIn())) return;
    const latestIds = [...fresh.map(({ id }) => id), ...shownIds].slice(0, SHOWN_IDS_KEPT);
    await storage.setItem(SHOWN_IDS_KEY, JSON.stringify(latestIds));
  }

  async function deliver(load: () => Promise<Notification[]>): Promise<void> {
    // Left unacknowledged, for another of the owner's phones or for when this one allows them.
    if ((await push.getPermission()) !== 'granted') return;

    const notifications = await load();
    await turn.acquire();
    await showNew(notifications).finally(() => turn.release());
    for (const batch of chunk(notifications, NOTIFICATION_BATCH_SIZE)) {
      await api.call(notificationEndpoints.acknowledge, {
        body: { ids: batch.map(({ id }) => id) },
      });
    }
  }

  return {
    present: (notification) => deliver(async () => [notification]),
    catchUp: () => deliver(() => fetchUnshown(api)),
  };
}

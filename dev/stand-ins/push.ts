import type { Permission } from '@/services/permission';
import type { Push, PushGateway, PushHandler } from '@/services/push';

interface FakeSystem {
  getPermission(): Permission;
  askPermission(): Permission;
  drawBanner?(push: Push): void;
}

interface FakePush extends PushGateway {
  /** What is in the notification center now, oldest first. */
  tray: Push[];
  /** Every push that was ever shown, so that a repeat can be seen. */
  history: Push[];
  /** With no app listening, the tap waits for the next one, as at a cold start. */
  tap(push: Push): void;
}

function listen(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** A `PushGateway` that fires local events, for the preview and for tests. */
export function createFakePush(system: FakeSystem): FakePush {
  const receiveHandlers = new Set<PushHandler>();
  const tapHandlers = new Set<PushHandler>();
  let launchedBy: Push | undefined;

  function remove(id: string): void {
    fake.tray = fake.tray.filter((push) => push.id !== id);
  }

  const fake: FakePush = {
    tray: [],
    history: [],
    getPermission: async () => system.getPermission(),
    register: async () => (system.askPermission() === 'granted' ? 'fake-installation' : null),
    async unregister() {
      launchedBy = undefined;
      fake.tray = [];
    },
    async show(push) {
      fake.history.push(push);
      remove(push.id);
      fake.tray.push(push);
      system.drawBanner?.(push);
      for (const handler of receiveHandlers) handler(push.data);
    },
    dismiss: async (id) => remove(id),
    onReceive: (handler) => listen(receiveHandlers, handler),
    onTap(handler) {
      if (launchedBy) handler(launchedBy.data);
      launchedBy = undefined;
      return listen(tapHandlers, handler);
    },
    tap(push) {
      remove(push.id);
      if (tapHandlers.size === 0) launchedBy = push;
      for (const handler of tapHandlers) handler(push.data);
    },
  };
  return fake;
}

import type { Context } from '../context.ts';
import type { Broadcast } from './broadcast.ts';
import { createTurns } from './in-turn.ts';
import { createListener, type Listener } from './listener.ts';
import { TRY_AGAIN_CLOSE_CODE, type OpenSockets } from './open-sockets.ts';

/** Passes each broadcast, from any process, to this process's sockets. */
export function createHub(
  context: Context,
  sockets: OpenSockets,
  broadcasts: Broadcast<unknown>[],
): Listener {
  const inTurn = createTurns();

  // Phones that may have missed a frame are made to reconnect, which is when they catch up.
  function dropSockets(): void {
    for (const { socket } of sockets.all()) socket.close(TRY_AGAIN_CLOSE_CODE);
  }

  function pass(message: string): void {
    const { name, payload } = JSON.parse(message) as { name: string; payload: unknown };
    const broadcast = broadcasts.find((known) => known.name === name);
    // During an upgrade, a newer process can publish a name that this one does not know.
    if (!broadcast) return;

    inTurn(broadcast.orderKey?.(payload) ?? message, async () => {
      try {
        await broadcast.deliver(context, sockets, payload);
      } catch (error) {
        context.log.error({ err: error, broadcast: name }, 'could not deliver a broadcast');
        dropSockets();
      }
    });
  }

  return createListener(context.settings.DATABASE_URL, { onMessage: pass, onLost: dropSockets });
}

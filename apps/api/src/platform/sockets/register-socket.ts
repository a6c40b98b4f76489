import websocket from '@fastify/websocket';
import { SESSION_ENDED_CLOSE_CODE, SOCKET_PATH } from '@wagabout/contract';
import type { Area } from '../area.ts';
import { isSignedOut } from '../errors.ts';
import { admit } from '../http/admit.ts';
import type { Host } from '../http/host.ts';
import type { Viewer } from '../viewer.ts';
import { answerFrames } from './answer-frames.ts';
import { platformBroadcasts } from './broadcast.ts';
import { dropWhenSilent, pingAction } from './heartbeat.ts';
import { createHub } from './hub.ts';
import { OpenSockets, TRY_AGAIN_CLOSE_CODE } from './open-sockets.ts';

/** Room for a message of 2,000 of the longest emoji. */
const MAX_FRAME_BYTES = 128 * 1024;

/** How long a phone has to agree to a close, so that a vanished one cannot hold up a shutdown. */
const CLOSE_TIMEOUT_MS = 3000;

export async function registerSocket(host: Host, areas: Area[]): Promise<void> {
  const { app, context } = host;
  const actions = [pingAction, ...areas.flatMap((area) => area.socketActions ?? [])];
  const broadcasts = [...platformBroadcasts, ...areas.flatMap((area) => area.broadcasts ?? [])];
  const sockets = new OpenSockets();
  const hub = createHub(context, sockets, broadcasts);

  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(websocket, { options });
  app.addHook('onClose', () => hub.close());

  app.get(
    SOCKET_PATH,
    {
      websocket: true,
      async onRequest(request) {
        await hub.listen();
        request.setDecorator('viewer', await admit(host, request, 'owner'));
      },
    },
    async (socket, request) => {
      const { id: userId, sessionId } = request.getDecorator<Viewer>('viewer');
      const open = { userId, sessionId, socket };
      sockets.add(open);
      dropWhenSilent(socket);
      answerFrames(context, open, actions);

      // Whatever closed sockets during the handshake missed this one, so both checks are repeated.
      if (!hub.isListening()) return socket.close(TRY_AGAIN_CLOSE_CODE);
      socket.pause();
      await admit(host, request, 'owner').catch((error: unknown) =>
        socket.close(isSignedOut(error) ? SESSION_ENDED_CLOSE_CODE : TRY_AGAIN_CLOSE_CODE),
      );
      socket.resume();
    },
  );
}

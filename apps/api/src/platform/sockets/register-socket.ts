import websocket from '@fastify/websocket';
import { SOCKET_PATH } from '@wagabout/contract';
import type { Area } from '../area.ts';
import type { Host } from '../http/host.ts';
import { requireAccess, type Viewer } from '../viewer.ts';
import { answerFrames } from './answer-frames.ts';
import { platformBroadcasts } from './broadcast.ts';
import { dropWhenSilent, pingAction } from './heartbeat.ts';
import { createHub } from './hub.ts';
import { OpenSockets } from './open-sockets.ts';

/** Room for a message of 2,000 of the longest emoji. */
const MAX_FRAME_BYTES = 128 * 1024;

export async function registerSocket(host: Host, areas: Area[]): Promise<void> {
  const { app, context, authenticate } = host;
  const actions = [pingAction, ...areas.flatMap((area) => area.socketActions ?? [])];
  const broadcasts = [...platformBroadcasts, ...areas.flatMap((area) => area.broadcasts ?? [])];
  const sockets = new OpenSockets();
  const hub = createHub(context, sockets, broadcasts);

  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  app.addHook('onClose', () => hub.close());
  app.decorateRequest('viewer');

  app.get(
    SOCKET_PATH,
    {
      websocket: true,
      async onRequest(request) {
        await hub.listen();
        const viewer = await authenticate(context, request.headers.authorization);
        requireAccess(viewer, 'owner');
        request.setDecorator('viewer', viewer);
      },
    },
    (socket, request) => {
      const { id: userId, sessionId } = request.getDecorator<Viewer>('viewer');
      const open = { userId, sessionId, socket };
      sockets.add(open);
      dropWhenSilent(socket);
      answerFrames(context, open, actions);
    },
  );
}

import type { ServerFrame } from '@wagabout/contract';
import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { invalid, parseOrRefuse } from '../errors.ts';
import { toRefusal } from '../http/error-reply.ts';
import { sendFrame, type OpenSocket } from './open-sockets.ts';
import type { SocketAction } from './socket-action.ts';

const frameSchema = z.object(
  { type: z.string(), data: z.unknown().optional() },
  'A frame is JSON with a type and data.',
);

export function answerFrames(
  context: Context,
  { socket, userId }: OpenSocket,
  actions: SocketAction[],
): void {
  const oneAtATime = pLimit(1);
  const reply = (frame: ServerFrame): void => sendFrame(socket, frame);

  async function answer(text: string): Promise<void> {
    try {
      const [, json] = attempt<unknown, Error>(() => JSON.parse(text));
      const { type, data } = parseOrRefuse(frameSchema, json, 'frame');
      const action = actions.find((known) => known.type === type);
      if (!action) throw invalid({ type: 'This type of frame is not known.' });
      await action.run({ context, userId, data, reply });
    } catch (error) {
      reply({ type: 'error', data: toRefusal(error, context.log).body });
    }
  }

  socket.on('message', (bytes) => {
    if (socket.readyState !== socket.OPEN) return;
    // Reading stops while frames wait, so a flood backs up at the sender and not in our memory.
    socket.pause();
    void oneAtATime(async () => {
      await answer(String(bytes));
      if (oneAtATime.pendingCount === 0) socket.resume();
    });
  });
}

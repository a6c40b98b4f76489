import type { PhoneFrameType, ServerFrame } from '@wagabout/contract';
import type { Context } from '../context.ts';

interface SocketCall {
  context: Context;
  /** Only the id: a socket outlives any copy of the owner's name, role or location. */
  userId: string;
  /** Unchecked, so that the action can word its own refusal. */
  data: unknown;
  reply(frame: ServerFrame): void;
}

/** Answers one type of frame. A socket's frames are answered in the order they came. */
export interface SocketAction {
  type: PhoneFrameType;
  run(call: SocketCall): void | Promise<void>;
}

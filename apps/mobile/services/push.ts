import type { NotifyPrefs } from '@wagabout/contract';
import type { Permission } from './permission';

export type PushTopic = keyof NotifyPrefs | 'general';

/** A system notification. */
export interface Push {
  /** A push takes the place of an earlier one with the same id. */
  id: string;
  /** Android lists each topic under its name in Settings. */
  topic: { id: PushTopic; name: string };
  title: string;
  body: string;
  jpeg?: Uint8Array;
  /** Handed back when the push is received or tapped. */
  data: Record<string, unknown>;
}

/** `data` is unknown, since an older version of the app may have written it. */
export type PushHandler = (data: unknown) => void;

export interface PushGateway {
  getPermission(): Promise<Permission>;
  /** Asks for permission if need be. Resolves to this installation's id, or null when denied. */
  register(): Promise<string | null>;
  /** Stops deliveries, and takes away everything that was shown. */
  unregister(): Promise<void>;
  show(push: Push): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Tells the handler each push that arrives while the app is in front. */
  onReceive(handler: PushHandler): () => void;
  /** Tells the handler each push that is tapped, the one that launched the app included. */
  onTap(handler: PushHandler): () => void;
}

import type { Message } from '@wagabout/contract';
import type { MessageRow } from './message-queries.ts';

export function toMessage(row: MessageRow): Message {
  return { ...row, createdAt: new Date(row.createdAt).toISOString() };
}

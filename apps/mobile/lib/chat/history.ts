import type { Message } from '@wagabout/contract';
import { unionBy } from 'es-toolkit/array/unionBy';

/** Each message once, in the server's order. Those already held stay the same objects. */
export function mergeMessages(held: Message[], arrived: Message[]): Message[] {
  return unionBy(held, arrived, ({ seq }) => seq).sort((one, other) => one.seq - other.seq);
}

/** Up to the first gap. A live message can land beyond ones that the phone has yet to fetch. */
export function unbrokenRun(messages: Message[]): Message[] {
  const firstSeq = messages[0]?.seq ?? 0;
  return messages.filter(({ seq }, index) => seq === firstSeq + index);
}

import { idSchema, subjectSchema, type Notification } from '@wagabout/contract';
import { z } from 'zod';

/** Where a tapped notification, a row of Activity or a link takes the owner. */
export const destinationSchema = z.union([
  subjectSchema,
  z.object({ type: z.literal('chat_with'), ownerId: idSchema }),
  z.object({ type: z.literal('invite'), code: z.string() }),
  z.object({ type: z.literal('inbox'), segment: z.enum(['messages', 'activity']) }),
  z.object({ type: z.literal('broken_link') }),
]);
export type Destination = z.infer<typeof destinationSchema>;

const APP_LINK_PREFIX = 'wagabout://';
const LINK_PATH = /^\/?([eip])\/([\w-]+)\/?(?:[?#]|$)/;

export function destinationOf({ kind, actorId, subject }: Notification): Destination | null {
  return kind === 'mutual_wag' && actorId ? { type: 'chat_with', ownerId: actorId } : subject;
}

/** Null for a link that is none of ours to follow, such as the sign-in redirect. */
export function destinationOfLink(url: string, serverUrl: string): Destination | null {
  const prefix = [APP_LINK_PREFIX, `${serverUrl}/`].find((known) =>
    url.toLowerCase().startsWith(known.toLowerCase()),
  );
  if (!prefix) return null;

  const [, letter, value] = LINK_PATH.exec(url.slice(prefix.length)) ?? [];
  if (!value) return null;
  if (letter === 'i') return { type: 'invite', code: value };

  const { data: id } = idSchema.safeParse(value);
  if (!id) return { type: 'broken_link' };
  return { type: letter === 'e' ? 'event' : 'place', id };
}

import type { DogRow } from '../dogs/dog-queries.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/sockets/broadcast.ts';

function addressed(from: DogRow, to: DogRow): Omit<Notice, 'kind' | 'title' | 'body'> {
  return {
    to: [to.ownerId],
    actorId: from.ownerId,
    subject: { type: 'dog', id: from.id },
    photoKey: from.photoKeys[0],
  };
}

export function tellOfWag(context: Context, from: DogRow, to: DogRow): Promise<void> {
  return notify(context, {
    ...addressed(from, to),
    kind: 'wag',
    title: `${from.name} wagged at ${to.name}`,
    body: 'Wag back to say hello.',
  });
}

async function tellOneSide(context: Context, own: DogRow, other: DogRow): Promise<void> {
  await notify(context, {
    ...addressed(other, own),
    kind: 'mutual_wag',
    title: `${other.name} and ${own.name} wagged at each other`,
    body: 'Send a message and plan a walk.',
  });
  const data = { dogId: other.id, ownerId: other.ownerId };
  await emit(context.db, [own.ownerId], { type: 'wag.mutual', data });
}

export async function tellOfMutualWag(context: Context, from: DogRow, to: DogRow): Promise<void> {
  await tellOneSide(context, from, to);
  await tellOneSide(context, to, from);
}

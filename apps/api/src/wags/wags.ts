import type { Wag } from '@wagabout/contract';
import type { DogRow } from '../dogs/dog-queries.ts';
import { dogNotFound } from '../dogs/own-dogs.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { conflict, invalid } from '../platform/errors.ts';
import { localDate } from '../platform/time-zones.ts';
import type { Viewer } from '../platform/viewer.ts';
import { requireNoBlock } from '../safety/block-rule.ts';
import { tellOfMutualWag, tellOfWag } from './notices.ts';
import { insertWag, lockDogsForWag } from './wag-queries.ts';

function chooseWagger(ownDogs: DogRow[], fromDogId: string | undefined): DogRow {
  if (ownDogs.length === 0) throw invalid({ fromDogId: 'Add your dog to wag.' });

  const named = ownDogs.filter(({ id }) => fromDogId === undefined || id === fromDogId);
  const [wagger, ...others] = named.filter((dog) => dog.listed);
  if (named.length === 0 || others.length > 0) {
    throw invalid({ fromDogId: 'Choose which of your dogs wags.' });
  }
  if (!wagger) throw invalid({ fromDogId: 'A hidden dog can’t wag. Show yours in Nearby first.' });
  return wagger;
}

export function sendWag(
  context: Context,
  viewer: Viewer,
  toDogId: string,
  fromDogId?: string,
): Promise<Wag> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const dogs = await lockDogsForWag(db, viewer.id, toDogId);
    const to = dogs.find(({ id }) => id === toDogId);
    if (to?.ownerId === viewer.id) throw invalid({ id: 'You can’t wag at your own dog.' });
    if (!to?.listed) throw dogNotFound();
    await requireNoBlock(db, viewer.id, to.ownerId);
    const ownDogs = dogs.filter((dog) => dog !== to);
    const from = chooseWagger(ownDogs, fromDogId);

    const createdAt = clock.now();
    const day = localDate(createdAt, viewer.timeZone);
    const wag = await insertWag(db, { fromDogId: from.id, toDogId, day, createdAt });
    if (!wag) throw conflict('Already wagged today', 'already_wagged');

    if (wag.becameMutual) await tellOfMutualWag(context, from, to);
    else await tellOfWag(context, from, to);
    return { ...wag, createdAt: createdAt.toISOString() };
  });
}

import { DOG_LIMITS, type Dog, type DogFields, type Page } from '@wagabout/contract';
import { updateUser } from '../accounts/account-queries.ts';
import { requireOwnPhotos } from '../photos/photos.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { wholeList } from '../platform/database/paging.ts';
import { invalid, notFound, overLimit, signedOut, type Refusal } from '../platform/errors.ts';
import { localDate } from '../platform/time-zones.ts';
import type { Viewer } from '../platform/viewer.ts';
import { requireDecentWords } from '../safety/word-filter.ts';
import { deleteOwnDog, insertDog, selectDogsOf, updateOwnDog, type DogRow } from './dog-queries.ts';

export function dogNotFound(): Refusal {
  return notFound('This dog isn’t on Wagabout anymore.');
}

export function toDog(row: DogRow): Dog {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

async function checkFields(
  { db, clock }: Context,
  viewer: Viewer,
  { name, breed, birthDate, photoKeys }: Partial<DogFields>,
): Promise<void> {
  requireDecentWords({ name, breed });
  if (birthDate && birthDate > localDate(clock.now(), viewer.timeZone)) {
    throw invalid({ birthDate: 'The birth date can’t be in the future.' });
  }
  if (photoKeys) await requireOwnPhotos(db, viewer.id, photoKeys, 'photoKeys');
}

export async function listOwnDogs({ db }: Context, viewer: Viewer): Promise<Page<Dog>> {
  const rows = await selectDogsOf(db, viewer.id);
  return wholeList(rows.map(toDog));
}

export function addDog(context: Context, viewer: Viewer, fields: DogFields): Promise<Dog> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    // This also locks the owner's row, so two requests cannot both pass the limit.
    if (!(await updateUser(db, viewer.id, { hasAddedDog: true }))) throw signedOut();
    await checkFields(context, viewer, fields);
    const dogs = await selectDogsOf(db, viewer.id);
    if (dogs.length >= DOG_LIMITS.perOwner) {
      throw overLimit(`You can have up to ${DOG_LIMITS.perOwner} dogs.`);
    }
    return toDog(await insertDog(db, { ...fields, ownerId: viewer.id, createdAt: clock.now() }));
  });
}

export function editDog(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: Partial<DogFields>,
): Promise<Dog> {
  return inTransaction(context, async (context) => {
    await checkFields(context, viewer, changes);
    const row = await updateOwnDog(context.db, viewer.id, id, changes);
    if (!row) throw dogNotFound();
    return toDog(row);
  });
}

/** One statement, but it reaches wags that other dogs share, and so can lose a deadlock. */
export function removeDog(context: Context, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    if (!(await deleteOwnDog(db, viewer.id, id))) throw dogNotFound();
  });
}

export async function areOwnDogs({ db }: Context, viewer: Viewer, ids: string[]): Promise<boolean> {
  const ownDogs = await selectDogsOf(db, viewer.id);
  return ids.every((id) => ownDogs.some((dog) => dog.id === id));
}

import { discardPhotos } from '../photos/cleanup.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import { deleteDog } from './dog-queries.ts';

/** Staff's removal deletes the profile and its photos, so that its owner cannot show it again. */
export function takeDownDog(context: Context, dogId: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    const dog = await deleteDog(db, dogId);
    if (dog) await discardPhotos(db, isAnyOf('key', dog.photoKeys));
  });
}

import type { Point } from '@wagabout/contract';
import { loadGazetteer, type Gazetteer } from '../geocoding/gazetteer.ts';
import { toTownResult, townAround } from '../geocoding/towns.ts';
import { insertPlace } from '../places/place-queries.ts';
import { toPlaceColumns } from '../places/place-rows.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { insertPlaceImport, lockImports } from './imported-place-queries.ts';
import { findKnownPlace, type FileContents, type ImportedPlace } from './known-places.ts';

export type ImportContext = Pick<Context, 'db' | 'clock'>;

interface SaveOptions {
  verified?: boolean;
  contents: FileContents;
}

/** Most parks come with no address, and a list of them all called "Dog park" says nothing. */
function vicinityOf(gazetteer: Gazetteer, point: Point): string {
  const town = townAround(gazetteer, point);
  return town ? `Near ${toTownResult(town).label}` : '';
}

/** Resolves to how many were new. */
export async function savePlaces(
  context: ImportContext,
  places: ImportedPlace[],
  { verified, contents }: SaveOptions,
): Promise<number> {
  const gazetteer = await loadGazetteer();
  return inTransaction(context, async ({ db, clock }) => {
    await lockImports(db);
    let added = 0;
    for (const place of places) {
      const known = await findKnownPlace(db, place, contents);
      // An owner added it first, and staff may yet rename or move it.
      if (known?.sourceCredit === null) await insertPlaceImport(db, known.id, place);
      if (known) continue;

      const address = place.address || vicinityOf(gazetteer, place.point);
      const { id } = await insertPlace(db, {
        ...toPlaceColumns(gazetteer, { ...place, address }),
        status: verified ? 'verified' : 'pending',
        sourceCredit: place.sourceCredit,
        createdAt: clock.now(),
      });
      await insertPlaceImport(db, id, place);
      added += 1;
    }
    return added;
  });
}

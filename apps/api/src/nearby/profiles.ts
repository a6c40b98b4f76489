import { roundOwnerDistance, type DogProfile } from '@wagabout/contract';
import { dogNotFound, toDog } from '../dogs/own-dogs.ts';
import type { Context } from '../platform/context.ts';
import { localDate } from '../platform/time-zones.ts';
import type { Viewer } from '../platform/viewer.ts';
import { selectProfiles, type DogIds, type ProfileRow } from './profile-queries.ts';

export function toDogProfile({ ownerName, km, wags, ...dog }: ProfileRow): DogProfile {
  return {
    ...toDog(dog),
    owner: { id: dog.ownerId, displayName: ownerName },
    distanceKm: km === null ? null : roundOwnerDistance(km),
    wags,
  };
}

export function findProfiles(
  { db, clock }: Context,
  viewer: Viewer,
  ids: DogIds,
): Promise<ProfileRow[]> {
  return selectProfiles(db, viewer, localDate(clock.now(), viewer.timeZone), ids);
}

export async function getDogProfile(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<DogProfile> {
  const [row] = await findProfiles(context, viewer, [id]);
  if (!row) throw dogNotFound();
  return toDogProfile(row);
}

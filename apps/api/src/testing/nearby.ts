import { allItems } from './client.ts';
import { newDog, newOwner } from './owners.ts';
import { kmNorth } from './points.ts';

/** An owner who lives that far north of the default home, with one dog. */
export const neighbor = (km, name, dog = {}) =>
  newOwner({ displayName: 'Priya', homePoint: kmNorth(km), dog: { name, ...dog } });

/** That many dogs at one point, and so at exactly the same distance. */
export async function newPack(km, count) {
  const owner = await neighbor(km, 'Pepper');
  const { photoKeys } = owner.dog;
  const others = Array.from({ length: count - 1 }, () => newDog(owner, { photoKeys }));
  return [owner.dog, ...(await Promise.all(others))];
}

const namesAt = async (owner, path) => (await allItems(owner, path)).map((dog) => dog.name);

export const nearbyNames = (owner, query = '') => namesAt(owner, `/dogs/nearby?${query}`);

export const matchNames = (owner) => namesAt(owner, '/matches/today');

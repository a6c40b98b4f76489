import { updateAccount } from '@wagabout/api/accounts/accounts';
import { grantRole } from '@wagabout/api/accounts/roles';
import { addDog } from '@wagabout/api/dogs/own-dogs';
import type { Context } from '@wagabout/api/platform/context';
import type { Viewer } from '@wagabout/api/platform/viewer';
import type { DogFields, Point } from '@wagabout/contract';
import { formatISO } from 'date-fns/formatISO';
import { subMonths } from 'date-fns/subMonths';
import { actAs, uploadArt } from './acting.ts';
import { CITY, DOWNTOWN, fromDowntown } from './city.ts';

type Breed = [name: string, size: DogFields['size'], energy: DogFields['energy'], bio: string];

// prettier-ignore
const BREEDS = {
  'golden-retriever': ['Golden Retriever', 'large', 'high', 'Swims in anything deeper than a puddle. Gentle with small dogs.'],
  'border-collie': ['Border Collie', 'medium', 'high', 'Will herd anything, including your picnic. Looking for someone who can keep up.'],
  corgi: ['Corgi', 'small', 'medium', 'Short legs, big opinions. Happiest in the middle of a crowd.'],
  husky: ['Siberian Husky', 'large', 'high', 'Sings at sirens. Early morning runs only, before the heat.'],
  dalmatian: ['Dalmatian', 'large', 'high', 'Knows every trail on the greenbelt and wants to show you.'],
  beagle: ['Beagle', 'medium', 'medium', 'Walks are slow, because every smell needs a full report.'],
  poodle: ['Poodle', 'medium', 'high', 'Learning a new trick every week. Loves a game of chase.'],
  'shiba-inu': ['Shiba Inu', 'small', 'low', 'Takes a minute to warm up, then is a friend for life.'],
  labrador: ['Labrador Retriever', 'large', 'medium', 'Has never met a stranger or left a tennis ball behind.'],
  dachshund: ['Dachshund', 'small', 'low', 'Prefers a patio to a hike. Brave from behind your legs.'],
  'french-bulldog': ['French Bulldog', 'small', 'low', 'Ten minutes of zoomies, then a long nap in the shade.'],
  'jack-russell': ['Jack Russell Terrier', 'small', 'high', 'Small dog, endless battery. Bring a ball.'],
} satisfies Record<string, Breed>;

/** For the dogs after the first of each breed, so that no two of a breed read alike. */
const OTHER_BIOS = [
  'New in town and looking for a regular walking buddy.',
  'At the park most evenings around six. Say hi!',
  'A rescue who is shy for five minutes, then all wiggles.',
  'Plays hard, naps harder. Best with dogs of the same size.',
  'Will do any trick for cheese.',
];

type Household = [
  owner: string,
  dog: string,
  art: keyof typeof BREEDS,
  kmEast: number,
  kmNorth: number,
];

// prettier-ignore
const HOUSEHOLDS: Household[] = [
  ['Sam', 'Biscuit', 'golden-retriever', 0, 0], ['Priya', 'Pepper', 'border-collie', 0, 3],
  ['Jordan', 'Waffles', 'corgi', 0.4, -0.3], ['Elena', 'Koda', 'husky', -3.2, 3.1],
  ['Marcus', 'Domino', 'dalmatian', 1.9, 0.6], ['Hannah', 'Scout', 'beagle', -0.8, 0.5],
  ['Luis', 'Maple', 'poodle', 0.3, -1.1], ['Mei', 'Miso', 'shiba-inu', 1.1, 1.1],
  ['Andre', 'Moose', 'labrador', -2.4, -2.6], ['Tess', 'Frankie', 'dachshund', 3.3, -1.2],
  ['Omar', 'Gus', 'french-bulldog', 3.6, 1.5], ['Ruth', 'Pip', 'jack-russell', -3.9, 0.4],
  ['Diego', 'Sunny', 'golden-retriever', 1.2, -4.1], ['Naomi', 'Juno', 'border-collie', 4.2, 2],
  ['Caleb', 'Toast', 'corgi', -1.5, 4.6], ['Imani', 'Luna', 'husky', 2.8, 4.3],
  ['Theo', 'Dice', 'dalmatian', -4.8, -2.1], ['Rosa', 'Clover', 'beagle', 5.3, -1.4],
  ['Wes', 'Teddy', 'poodle', -0.6, -5.7], ['Yuki', 'Kumo', 'shiba-inu', 0.9, 5.9],
  ['Grant', 'Bear', 'labrador', -5.6, 2.7], ['Zoë', 'Olive', 'dachshund', 4.5, -4.6],
  ['Felix', 'Brisket', 'french-bulldog', -3.7, -5.5], ['Aisha', 'Ziggy', 'jack-russell', 6.4, 2.6],
  ['Owen', 'Murphy', 'golden-retriever', -2.2, 6.8], ['Carmen', 'Fly', 'border-collie', 2.4, -7],
  ['Nate', 'Beans', 'corgi', 7.5, -1], ['Leah', 'Aspen', 'husky', -7.4, -2.8],
  ['Ravi', 'Chip', 'dalmatian', 5.1, 6.4], ['June', 'Daisy', 'beagle', -5.9, 6],
  ['Isaac', 'Alfie', 'poodle', 0.2, -8.7], ['Nora', 'Yuzu', 'shiba-inu', 8.3, 3.6],
  ['Mateo', 'Cocoa', 'labrador', -8.8, 3], ['Bea', 'Noodle', 'dachshund', 3.1, 9.9],
  ['Kofi', 'Tank', 'french-bulldog', -7.7, -8.9], ['Lily', 'Cricket', 'jack-russell', 12.5, -5],
  ['Hugo', 'Rio', 'golden-retriever', 6, 17], ['Ines', 'Willow', 'border-collie', -14, 21],
];

async function addOwner(context: Context, displayName: string, homePoint: Point): Promise<Viewer> {
  const viewer = await actAs(context, displayName);
  await updateAccount(context, viewer, { displayName, homeCity: CITY, homePoint });
  return viewer;
}

export async function addOwners(context: Context): Promise<void> {
  for (const [index, [ownerName, name, art, kmEast, kmNorth]] of HOUSEHOLDS.entries()) {
    const owner = await addOwner(context, ownerName, fromDowntown(kmEast, kmNorth));
    const [breed, size, energy, breedBio] = BREEDS[art];
    const earlierOfBreed = Math.floor(index / Object.keys(BREEDS).length);
    const bio = earlierOfBreed === 0 ? breedBio : OTHER_BIOS[index % OTHER_BIOS.length];
    const born = subMonths(context.clock.now(), 8 + ((36 + index * 29) % 100));
    const photoKeys = [await uploadArt(context, owner, art, earlierOfBreed % 2 === 1)];
    if (index < 4) photoKeys.push(await uploadArt(context, owner, art, true));

    const birthDate = formatISO(born, { representation: 'date' });
    const sex = index % 2 === 0 ? 'male' : 'female';
    await addDog(context, owner, { name, breed, birthDate, sex, size, energy, bio, photoKeys });
  }

  const morgan = await addOwner(context, 'Morgan', DOWNTOWN);
  await grantRole(context, morgan.id, 'staff');
  const dana = await addOwner(context, 'Dana', DOWNTOWN);
  await grantRole(context, dana.id, 'partner', 'Hill Country Rescue');
}

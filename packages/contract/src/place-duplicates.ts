import { distanceKm } from './geo.ts';
import type { Place } from './places.ts';
import { isSpelledAlike, wordsOf } from './words.ts';

export const DUPLICATE_RADIUS_KM = 0.05;

/** These say what kind of place it is, and nothing of which one. */
const GENERIC_WORDS = new Set(
  wordsOf(`
    a an and at of on the co company inc llc
    pet pets animal park run area off leash offleash play playground
    cafe coffee espresso roasters restaurant kitchen grill bar pub tavern brewing brewery
    hotel inn motel suites store shop supply supplies vet veterinary clinic hospital
  `),
);

/** "Dog" is generic in Oak Dog Park, but not in Blue Dog Coffee. */
const GENERIC_DOG = /\bdogs?\s*(?=park|run|area|play|off)/gi;

type Spot = Pick<Place, 'name' | 'category' | 'point'>;

function distinctiveWords(name: string): string[] {
  return wordsOf(name.replace(GENERIC_DOG, '')).filter((word) => !GENERIC_WORDS.has(word));
}

function isAmong(words: string[], others: string[]): boolean {
  return words.every((word) => others.some((other) => isSpelledAlike(word, other)));
}

function areSimilar(oneName: string, otherName: string): boolean {
  // A name such as "Dog park" has only generic words to go by.
  const isGeneric = [oneName, otherName].some((name) => distinctiveWords(name).length === 0);
  const wordsIn = isGeneric ? wordsOf : distinctiveWords;
  const [one, other] = [wordsIn(oneName), wordsIn(otherName)];
  if (one.length === 0 || other.length === 0) return oneName === otherName;
  return isAmong(one, other) || isAmong(other, one) || isSpelledAlike(one.join(''), other.join(''));
}

/** The first of the places that is in the same category, within 50 m, under a similar name. */
export function findDuplicate<Known extends Spot>(
  candidate: Spot,
  places: readonly Known[],
): Known | undefined {
  return places.find(
    (place) =>
      place.category === candidate.category &&
      distanceKm(place.point, candidate.point) <= DUPLICATE_RADIUS_KM &&
      areSimilar(place.name, candidate.name),
  );
}

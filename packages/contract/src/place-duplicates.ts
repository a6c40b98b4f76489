import Fuse from 'fuse.js';
import { distanceKm } from './geo.ts';
import type { Place } from './places.ts';
import { wordsOf } from './words.ts';

export const DUPLICATE_RADIUS_KM = 0.05;

/** Fuse's score is about the share of letters that differ. */
const SPELLING_TOLERANCE = 0.2;

/** These say what kind of place it is, and nothing of which one. */
const GENERIC_WORDS = new Set(
  wordsOf(`
    a an and at of on the co company inc llc
    dog dogs pet pets animal park run area off leash offleash play playground
    cafe coffee espresso roasters restaurant kitchen grill bar pub tavern brewing brewery
    hotel inn motel suites store shop supply supplies vet veterinary clinic hospital
  `),
);

type Spot = Pick<Place, 'name' | 'category' | 'point'>;

function distinctiveWords(name: string): string[] {
  return wordsOf(name).filter((word) => !GENERIC_WORDS.has(word));
}

function isSpelledAlike(one: string, other: string): boolean {
  const [shorter, longer] = one.length <= other.length ? [one, other] : [other, one];
  // Looking for the longer in the shorter makes every missing letter count.
  const options = { threshold: SPELLING_TOLERANCE, ignoreLocation: true, includeScore: true };
  const [match] = new Fuse([shorter], options).search(longer);
  return (match?.score ?? 1) <= SPELLING_TOLERANCE;
}

function isAmong(words: string[], others: string[]): boolean {
  return words.every((word) => others.some((other) => isSpelledAlike(word, other)));
}

/** A name with nothing distinctive, such as "Dog park", is similar to any other. */
function areSimilar(oneName: string, otherName: string): boolean {
  const [one, other] = [distinctiveWords(oneName), distinctiveWords(otherName)];
  return isAmong(one, other) || isAmong(other, one) || isSpelledAlike(one.join(''), other.join(''));
}

/** The first of the places that is in the same category, within 50 m, under a similar name. */
export function findDuplicate<Known extends Spot>(
  candidate: Spot,
  places: readonly Known[],
): Known | undefined {
  if (candidate.name.trim() === '') return undefined;
  return places.find(
    (place) =>
      place.category === candidate.category &&
      distanceKm(place.point, candidate.point) <= DUPLICATE_RADIUS_KM &&
      areSimilar(place.name, candidate.name),
  );
}

import { distanceKm, wordsOf, type GeocodeResult, type Point } from '@wagabout/contract';
import { minBy, orderBy, range, uniq } from 'es-toolkit';
import type { Gazetteer, Locality, Town } from './gazetteer.ts';
import { addressWordsOf, isStreetWord, nameKey } from './spellings.ts';
import type { TypedAddress } from './street-address.ts';

const MAX_WORDS_IN_TOWN = 4;
const MAX_WORDS_IN_STATE = 3;

const NICKNAMES = new Map([
  ['dc', 'washington'],
  ['la', 'losangeles'],
  ['newyorkcity', 'newyork'],
  ['nyc', 'newyork'],
  ['philly', 'philadelphia'],
  ['sf', 'sanfrancisco'],
  ['thebronx', 'bronx'],
  ['vegas', 'lasvegas'],
]);

/** A name typed in full counts like a town this many times larger. */
const WHOLE_NAME_WEIGHT = 300;
/** Size stops mattering below the first of these, and distance below the second. */
const HAMLET_POPULATION = 200;
const CLOSE_BY_KM = 20;

/** About 50 km. Farther than this, a point belongs to no town. */
const TOWN_REACH_DEGREES = 0.5;

interface TownMatch {
  town: Town;
  isWholeName: boolean;
}

function statesNamed({ stateNames }: Gazetteer, words: string[]): Set<string> {
  const [asTyped, key] = [words.join(''), nameKey(words)];
  const named = [...stateNames].filter(([code, name]) => {
    const stateKey = nameKey(wordsOf(name));
    return (
      code.toLowerCase() === asTyped || stateKey.startsWith(asTyped) || stateKey.startsWith(key)
    );
  });
  const codes = named.map(([code]) => code);
  // "MA" is Massachusetts, although Maine and Maryland begin that way too.
  return new Set(
    codes.includes(asTyped.toUpperCase()) && asTyped ? [asTyped.toUpperCase()] : codes,
  );
}

function townsNamed({ towns }: Gazetteer, words: string[], states: Set<string>): TownMatch[] {
  if (states.size === 0) return [];
  const whole = NICKNAMES.get(words.join('')) ?? nameKey(words);
  const unfinished = nameKey(words.slice(0, -1)) + words.at(-1);
  return towns
    .filter(({ key }) => key.startsWith(whole) || key.startsWith(unfinished))
    .filter(({ state }) => states.has(state))
    .map((town) => ({ town, isWholeName: town.key === whole }));
}

/** Reads the words as a town and then perhaps a state, trying each point at which to split them. */
function matchTowns(gazetteer: Gazetteer, words: string[]): TownMatch[] {
  return range(Math.max(1, words.length - MAX_WORDS_IN_STATE), words.length + 1).flatMap((split) =>
    townsNamed(gazetteer, words.slice(0, split), statesNamed(gazetteer, words.slice(split))),
  );
}

/** The towns that the text names or ends with, and how many of its words name them. */
export function townsIn(
  gazetteer: Gazetteer,
  { number, rest }: TypedAddress,
): { matches: TownMatch[]; wordCount: number } {
  const words = addressWordsOf(rest);
  const named = number ? [] : matchTowns(gazetteer, words);
  if (named.length > 0) return { matches: named, wordCount: words.length };

  // A street may run straight into its town, but only a comma tells where a venue's name ends.
  const countAfterComma = addressWordsOf(rest.replace(/^[^,]*/, '')).length;
  const most = Math.min(
    number ? words.length - 1 : countAfterComma,
    MAX_WORDS_IN_TOWN + MAX_WORDS_IN_STATE,
  );
  for (let wordCount = most; wordCount > 0; wordCount--) {
    const ending = words.slice(-wordCount);
    // There are towns called Street, Lane and Park.
    if (ending.every(isStreetWord)) break;
    const mayBeUnfinished = number !== '' && wordCount === countAfterComma;
    const matches = matchTowns(gazetteer, ending).filter(
      (one) => one.isWholeName || mayBeUnfinished,
    );
    if (matches.length > 0) return { matches, wordCount };
  }
  return { matches: [], wordCount: 0 };
}

/** Larger and nearer towns first. */
export function rankTowns(matches: TownMatch[], origin: Point | null): Town[] {
  const pull = ({ town, isWholeName }: TownMatch): number =>
    ((town.population + HAMLET_POPULATION) * (isWholeName ? WHOLE_NAME_WEIGHT : 1)) /
    (CLOSE_BY_KM + (origin ? distanceKm(origin, town) : 0));
  return uniq(orderBy(matches, [pull], ['desc']).map(({ town }) => town));
}

/** The town that a point most likely belongs to. A larger town reaches farther. */
export function townAround({ towns }: Gazetteer, point: Point): Town | undefined {
  const close = towns.filter(
    (town) =>
      Math.abs(town.lat - point.lat) < TOWN_REACH_DEGREES &&
      Math.abs(town.lng - point.lng) < TOWN_REACH_DEGREES,
  );
  return minBy(
    close,
    (town) => distanceKm(point, town) / Math.cbrt(town.population + HAMLET_POPULATION),
  );
}

export function toTownResult({ name, state, lat, lng }: Locality): GeocodeResult {
  return { label: `${name}, ${state}`, point: { lat, lng }, precision: 'city' };
}

/** Every word by which someone might name the town and its state. */
export function spellOut({ stateNames }: Gazetteer, name: string, state: string): string {
  return `${name} ${state} ${stateNames.get(state) ?? ''}`;
}

import { isSpelledAlike, wordsOf } from '@wagabout/contract';
import { memoize, range, uniq } from 'es-toolkit';
import type { Gazetteer, Town } from './gazetteer.ts';
import { territoryOf } from './postcodes.ts';
import { addressWordsOf, isStreetWord, nameKey } from './spellings.ts';
import type { TypedAddress } from './street-address.ts';

const MAX_WORDS_IN_TOWN = 4;
const MAX_WORDS_IN_STATE = 3;

/** Nearly every word is the name of some hamlet, so a guess with no state takes towns of this size. */
const WELL_KNOWN_POPULATION = 50_000;

const TOWN_NICKNAMES = new Map([
  ['atx', 'austin'],
  ['dc', 'washington'],
  ['dfw', 'dallas'],
  ['indy', 'indianapolis'],
  ['kc', 'kansascity'],
  ['la', 'losangeles'],
  ['newyorkcity', 'newyork'],
  ['nola', 'neworleans'],
  ['ny', 'newyork'],
  ['nyc', 'newyork'],
  ['okc', 'oklahomacity'],
  ['philly', 'philadelphia'],
  ['sf', 'sanfrancisco'],
  ['slc', 'saltlakecity'],
  ['thebronx', 'bronx'],
  ['vegas', 'lasvegas'],
]);

/** The other newspaper abbreviations, such as "Calif.", are just the start of the name. */
const STATE_ABBREVIATIONS = new Map([
  ['cnmi', 'MP'],
  ['fla', 'FL'],
  ['nyc', 'NY'],
  ['penna', 'PA'],
  ['usvi', 'VI'],
  ['usvirginislands', 'VI'],
  ['wva', 'WV'],
]);

const UNFINISHED_POSTCODE = / \d{1,4}$/;

export interface TownMatch {
  town: Town;
  isWholeName: boolean;
}

interface TownReading {
  matches: TownMatch[];
  /** How many of the text's last words name them. */
  wordCount: number;
}

const stateKey = memoize((name: string) => nameKey(wordsOf(name)));

/** Every state, when there are no words. */
function statesNamed({ stateNames }: Gazetteer, words: string[]): Set<string> {
  const asTyped = words.join('');
  const code = STATE_ABBREVIATIONS.get(asTyped) ?? asTyped.toUpperCase();
  // "MA" is Massachusetts, although Maine and Maryland begin that way too.
  if (stateNames.has(code)) return new Set([code]);

  const named = [...stateNames].filter(([, name]) =>
    [asTyped, nameKey(words)].some((start) => stateKey(name).startsWith(start)),
  );
  return new Set(named.map(([state]) => state));
}

function townsNamed(gazetteer: Gazetteer, words: string[], states: Set<string>): TownMatch[] {
  if (states.size === 0) return [];
  const whole = TOWN_NICKNAMES.get(words.join('')) ?? nameKey(words);
  const unfinished = nameKey(words.slice(0, -1)) + words.at(-1);
  const isNamed = ({ key }: Town): boolean => key.startsWith(whole) || key.startsWith(unfinished);
  return uniq([whole.charAt(0), unfinished.charAt(0)])
    .flatMap((initial) => gazetteer.townsByInitial.get(initial)?.filter(isNamed) ?? [])
    .filter(({ state }) => states.has(state))
    .map((town) => ({ town, isWholeName: town.key === whole }));
}

/** The word with each pair of neighboring letters swapped. */
function swapsOf(word: string): string[] {
  return range(1, word.length).map(
    (at) => word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1),
  );
}

function townsSpelledLike(gazetteer: Gazetteer, words: string[], states: Set<string>): TownMatch[] {
  if (states.size === 0) return [];
  const typed = nameKey(words);
  // To `isSpelledAlike` a swap is two mistakes, which is too many for a short name.
  const swaps = swapsOf(typed);
  const leastPopulation = states.size === 1 ? 1 : WELL_KNOWN_POPULATION;
  const isLikely = ({ population, state }: Town): boolean =>
    population >= leastPopulation && states.has(state);
  return uniq([typed.charAt(0), typed.charAt(1)])
    .flatMap((initial) => gazetteer.townsByInitial.get(initial)?.filter(isLikely) ?? [])
    .filter(({ key }) => swaps.includes(key) || (key[0] === typed[0] && isSpelledAlike(key, typed)))
    .map((town) => ({ town, isWholeName: true }));
}

/** Reads the words as a town and then perhaps a state, trying each point at which to split them. */
function matchTowns(gazetteer: Gazetteer, words: string[], find = townsNamed): TownMatch[] {
  return range(Math.max(1, words.length - MAX_WORDS_IN_STATE), words.length + 1).flatMap((split) =>
    find(gazetteer, words.slice(0, split), statesNamed(gazetteer, words.slice(split))),
  );
}

/** "Hawaii", or "Washington State". */
function stateSpelledOut({ stateNames }: Gazetteer, words: string[]): string | undefined {
  const typed = nameKey(words).replace(/state$/, '');
  return [...stateNames].find(([, name]) => stateKey(name) === typed)?.[0];
}

/** Someone who names only a state is offered its towns. */
function townsOfState({ towns, stateNames }: Gazetteer, code = ''): TownMatch[] {
  if (!stateNames.has(code)) return [];
  return towns.filter(({ state }) => state === code).map((town) => ({ town, isWholeName: false }));
}

/** Finds the town that follows a street or a venue, trying the longest ending first. */
function townsAtEnd(
  gazetteer: Gazetteer,
  text: string,
  { hasNumber }: { hasNumber: boolean },
): TownReading {
  const words = addressWordsOf(text);
  const countAfterComma = addressWordsOf(text.replace(/^[^,]*/, '')).length;
  const most = Math.min(words.length - 1, MAX_WORDS_IN_TOWN + MAX_WORDS_IN_STATE);

  for (let wordCount = most; wordCount > 0; wordCount--) {
    const ending = words.slice(-wordCount);
    // There are towns called Street, Lane and Park.
    const mayBeStreet = ending.every(isStreetWord);
    const isSetApart = wordCount <= countAfterComma || (hasNumber && !mayBeStreet);
    const isMeant = ({ town, isWholeName }: TownMatch): boolean => {
      if (!isWholeName) return hasNumber && !mayBeStreet && wordCount === countAfterComma;
      const hasState = !mayBeStreet && nameKey(ending) !== town.key;
      return isSetApart || hasState || town.population >= WELL_KNOWN_POPULATION;
    };
    const named = matchTowns(gazetteer, ending).filter(isMeant);
    const mayBeMisspelled = named.length === 0 && wordCount === countAfterComma;
    const matches = mayBeMisspelled ? matchTowns(gazetteer, ending, townsSpelledLike) : named;
    if (matches.length > 0) return { matches, wordCount };
  }
  return { matches: [], wordCount: 0 };
}

/** A state's code is only a guess, since "De" is more often the start of Denver than Delaware. */
function guessTowns(gazetteer: Gazetteer, words: string[]): TownMatch[] {
  return [
    ...townsOfState(gazetteer, words.join('').toUpperCase()),
    ...matchTowns(gazetteer, words, townsSpelledLike),
  ];
}

/** The towns that the text names or ends with. */
function townsInText(gazetteer: Gazetteer, { number, rest }: TypedAddress): TownReading {
  const text = rest.replace(UNFINISHED_POSTCODE, '');
  if (number) return townsAtEnd(gazetteer, text, { hasNumber: true });

  const words = addressWordsOf(text);
  const named = [
    ...matchTowns(gazetteer, words),
    ...townsOfState(gazetteer, stateSpelledOut(gazetteer, words)),
  ];
  const matches = named.length > 0 ? named : guessTowns(gazetteer, words);
  return matches.length > 0
    ? { matches, wordCount: words.length }
    : townsAtEnd(gazetteer, text, { hasNumber: false });
}

export function townsIn(gazetteer: Gazetteer, typed: TypedAddress): TownReading {
  const reading = townsInText(gazetteer, typed);
  if (reading.matches.length > 0) return reading;
  return { matches: townsOfState(gazetteer, territoryOf(typed.postcode)), wordCount: 0 };
}

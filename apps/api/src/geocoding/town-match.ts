import { isSpelledAlike, wordsOf } from '@wagabout/contract';
import { memoize, range, uniq } from 'es-toolkit';
import type { Gazetteer, Town } from './gazetteer.ts';
import { addressWordsOf, isStreetWord, nameKey } from './spellings.ts';
import type { TypedAddress } from './street-address.ts';

const MAX_WORDS_IN_TOWN = 4;
const MAX_WORDS_IN_STATE = 3;

/** Nearly every word is the name of some hamlet, so a guess takes only towns of this size. */
const WELL_KNOWN_POPULATION = 50_000;

const TOWN_NICKNAMES = new Map([
  ['atx', 'austin'],
  ['dc', 'washington'],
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
  ['fla', 'FL'],
  ['penna', 'PA'],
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

function townsSpelledLike({ towns }: Gazetteer, words: string[], states: Set<string>): TownMatch[] {
  const typed = nameKey(words);
  return towns
    .filter(({ population, state }) => population >= WELL_KNOWN_POPULATION && states.has(state))
    .filter(({ key }) => key[0] === typed[0] && isSpelledAlike(key, typed))
    .map((town) => ({ town, isWholeName: true }));
}

/** Reads the words as a town and then perhaps a state, trying each point at which to split them. */
function matchTowns(gazetteer: Gazetteer, words: string[], find = townsNamed): TownMatch[] {
  return range(Math.max(1, words.length - MAX_WORDS_IN_STATE), words.length + 1).flatMap((split) =>
    find(gazetteer, words.slice(0, split), statesNamed(gazetteer, words.slice(split))),
  );
}

/** Someone who types only "Hawaii" is offered its towns. */
function townsOfState({ towns, stateNames }: Gazetteer, words: string[]): TownMatch[] {
  const typed = nameKey(words);
  const [code] = [...stateNames].find(([, name]) => stateKey(name) === typed) ?? [];
  if (!code) return [];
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
    const matches = matchTowns(gazetteer, ending).filter(isMeant);
    if (matches.length > 0) return { matches, wordCount };
  }
  return { matches: [], wordCount: 0 };
}

/** The towns that the text names or ends with. */
export function townsIn(gazetteer: Gazetteer, { number, rest }: TypedAddress): TownReading {
  const text = rest.replace(UNFINISHED_POSTCODE, '');
  if (number) return townsAtEnd(gazetteer, text, { hasNumber: true });

  const words = addressWordsOf(text);
  const named = [...matchTowns(gazetteer, words), ...townsOfState(gazetteer, words)];
  const matches = named.length > 0 ? named : matchTowns(gazetteer, words, townsSpelledLike);
  return matches.length > 0
    ? { matches, wordCount: words.length }
    : townsAtEnd(gazetteer, text, { hasNumber: false });
}

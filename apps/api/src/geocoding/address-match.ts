import { distanceKm, type Point } from '@wagabout/contract';
import type { Gazetteer, Town } from './gazetteer.ts';
import { completionsOf, standardWord, standardWordsOf } from './spellings.ts';
import type { StreetAddress } from './street-address.ts';
import { spellOut, townAround } from './towns.ts';

/** An address with no town on record answers to those around it, and to fewer if it has a ZIP. */
const REACH_KM = { withPostcode: 5, without: 30 };

/** One doubt is a word of the street that was left out or unfinished. */
const DOUBTS_OF_A_NEIGHBORING_TOWN = 5;

export interface WantedAddress {
  number: string;
  /** The street, town and state. The last word may be unfinished. */
  words: string[];
  postcode: string;
  /** The towns that the words end with, and how many words they take up. */
  towns: Town[];
  townWordCount: number;
}

interface AddressMatch {
  address: StreetAddress;
  doubts: number;
}

function withLocality(gazetteer: Gazetteer, address: StreetAddress): StreetAddress {
  if (address.town && address.state) return address;
  const locality = gazetteer.postcodes.get(address.postcode) ?? townAround(gazetteer, address);
  if (!locality) return address;
  return {
    ...address,
    town: address.town || locality.name,
    state: address.state || locality.state,
  };
}

/** Crosses typed words off the known ones until one is not there, and returns those left over. */
function wordsAfter(known: string[], typed: string[]): string[] {
  const [word, ...later] = typed;
  if (word === undefined) return [];

  let index = known.indexOf(standardWord(word));
  if (index < 0 && later.length === 0) {
    index = known.findIndex((one) => one.startsWith(word) || completionsOf(word).includes(one));
  }
  return index < 0 ? typed : wordsAfter(known.toSpliced(index, 1), later);
}

function isWithinReach(address: StreetAddress, locality: Point | undefined): boolean {
  const reachKm = address.postcode ? REACH_KM.withPostcode : REACH_KM.without;
  return locality !== undefined && distanceKm(address, locality) <= reachKm;
}

function isInPostcode({ postcodes }: Gazetteer, address: StreetAddress, postcode: string): boolean {
  if (postcode === '' || postcode === address.postcode) return true;
  return address.postcode === '' && isWithinReach(address, postcodes.get(postcode));
}

/** Undefined when anything typed contradicts the address: a wrong door is worse than none. */
export function matchAddress(
  gazetteer: Gazetteer,
  wanted: WantedAddress,
  recorded: StreetAddress,
): AddressMatch | undefined {
  const streetWords = standardWordsOf(recorded.street);
  const townWords = wordsAfter(streetWords, wanted.words);
  if (townWords.length === wanted.words.length) return undefined;
  // People misremember a ZIP code more often than a town, so it counts only where it stands alone.
  if (townWords.length === 0 && !isInPostcode(gazetteer, recorded, wanted.postcode))
    return undefined;

  const address = withLocality(gazetteer, recorded);
  const typedWords = wanted.words.map(standardWord);
  const doubts = streetWords.filter((word) => !typedWords.includes(word)).length;
  const locality = `${spellOut(gazetteer, address.town, address.state)} ${address.postcode}`;
  if (wordsAfter(standardWordsOf(locality), townWords).length === 0) return { address, doubts };

  const towns = townWords.length <= wanted.townWordCount ? wanted.towns : [];
  if (towns.some(({ name, state }) => name === address.town && state === address.state))
    return { address, doubts };
  const isNeighbor = recorded.town === '' && towns.some((town) => isWithinReach(address, town));
  return isNeighbor ? { address, doubts: doubts + DOUBTS_OF_A_NEIGHBORING_TOWN } : undefined;
}

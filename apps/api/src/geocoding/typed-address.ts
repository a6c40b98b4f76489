import { addressWordsOf, isDirection } from './spellings.ts';

const COUNTRY = /[\s,]+(u\.?s\.?(a\.?)?|united states( of america)?)$/i;
const POSTCODE = /(?<=^|[\s,])(\d{5})([-\s]?\d{4}|-\d{0,3})?[\s,.]*$|^(\d{3,4})$/;
const UNIT =
  /(\b(apt|apartment|suite|ste|unit|floor|room)\b[.\s#]*|#\s*)([a-z]?-?\d[\w-]*|[a-z])\b/gi;

/** Such as 12, 12B, 37-12, 12 1/2, or Wisconsin's W156N11500. */
const HOUSE_NUMBER = /^([a-z]?\d[\w-]*(?: \d\/\d)?)[\s,.]+(.+)$/i;

/** What someone typed, taken apart as far as can be done without knowing the streets. */
export interface TypedAddress {
  /** This and the postcode are empty when they were left out. */
  number: string;
  /** The street, town and state. The last word may be unfinished. */
  words: string[];
  postcode: string;
}

export function splitHouseNumber(line: string): { number: string; rest: string } {
  const [, number = '', rest = line] = HOUSE_NUMBER.exec(line) ?? [];
  return { number: number.toUpperCase(), rest };
}

export function readTypedAddress(text: string): TypedAddress {
  const line = text.replace(/\s+/g, ' ').replace(COUNTRY, '').replace(UNIT, '').trim();
  const [, whole, , unfinished] = POSTCODE.exec(line) ?? [];
  const { number, rest } = splitHouseNumber(line.replace(POSTCODE, ''));
  return { number, words: addressWordsOf(rest), postcode: whole ?? unfinished ?? '' };
}

/** The word that a street is filed under, since people leave out the "East" of East Main Street. */
export function keywordOf(streetWords: string[]): string {
  return streetWords.find((word) => !isDirection(word)) ?? streetWords.at(-1) ?? '';
}

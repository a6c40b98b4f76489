import { sql, type RawBuilder } from 'kysely';
import { planAfresh } from '../platform/database/prepared-statements.ts';
import { addressWordsOf, completionsOf, standardWord } from './spellings.ts';

/** A longer word is known by this much of it, since each of its starts is stored. */
const MAX_WORD_LENGTH = 20;

/** These hold only letters and digits, so none can be read as an operator. */
function searchableWordsOf(text: string): string[] {
  return addressWordsOf(text).map((word) => word.slice(0, MAX_WORD_LENGTH));
}

function startsOf(word: string): string[] {
  return Array.from({ length: word.length }, (_, index) => word.slice(0, index + 1));
}

/**
 * The value of a `tsvector` column: "Oak" gives "o oa oak". The index then looks an unfinished word
 * up whole, where a prefix search would gather its matches from all over the country.
 */
export function toWordStarts(text: string): string {
  return searchableWordsOf(text).map(standardWord).flatMap(startsOf).join(' ');
}

/** A condition on `places`: it has every word of the text, in any spelling, finished or not. */
export function hasEveryWordOf(text: string): RawBuilder<boolean> {
  const terms = searchableWordsOf(text).map((word) => {
    const otherSpellings = completionsOf(word).filter((spelling) => !spelling.startsWith(word));
    return `(${[word, ...otherSpellings].join(' | ')})`;
  });
  // A rare word is best found by the word index, and a common one by the map's.
  return sql`word_starts @@ ${terms.join(' & ')}::tsquery ${planAfresh}`;
}

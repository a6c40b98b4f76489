import { sql, type RawBuilder } from 'kysely';
import { planAfresh } from '../platform/database/prepared-statements.ts';
import { addressWordsOf, completionsOf, standardWord } from './spellings.ts';

/** PostgreSQL refuses a word of over 2 KB. */
const MAX_WORD_LENGTH = 100;

/** These hold only letters and digits, so none can be read as an operator. */
function searchableWordsOf(text: string): string[] {
  return addressWordsOf(text).map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** The value of a `tsvector` column. */
export function toSearchWords(text: string): string {
  return searchableWordsOf(text).map(standardWord).join(' ');
}

/** Matches search words that have every word of the text, in any spelling, finished or not. */
export function toSearchQuery(text: string): RawBuilder<unknown> {
  const terms = searchableWordsOf(text).map((word) => {
    const otherSpellings = completionsOf(word).filter((spelling) => !spelling.startsWith(word));
    return `(${[`${word}:*`, ...otherSpellings].join(' | ')})`;
  });
  // A rare word is best found by the word index, and a common one by the map's.
  return sql`${terms.join(' & ')}::tsquery ${planAfresh}`;
}

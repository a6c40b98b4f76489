import { wordsOf } from '@wagabout/contract';
import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';
import type { MatchPayload } from 'obscenity';
import { invalid } from '../platform/errors.ts';

/** Breeds, people and places whose whole name is on the list of obscenities. */
const REAL_WORDS =
  /^(bich|cockers?|cumm?ing?s?|dick(s|y|ies)?|fagin|felch|fu|hooker|negros?|scat)$/;
const REAL_PHRASES = [
  'cock a poo',
  'cock & bull',
  'dyke marsh',
  'pussy cat',
  'pussy willow',
  'shit tzu',
  'shit zu',
  'van dyke',
];

/** A match counts only with these around it. Inside another word, as in Scunthorpe, it is chance. */
const STARTS = /^(bull|dip|dog|dumb|horse|jack|mother)?$/i;
const ENDINGS = /^(e?s|ed|ers?|ing?|t?y|t?ies|bag|face|g?ot|head|hole|star|s?ucker|wad)?s?$/i;
const NEVER_BY_CHANCE = /fuck|nigg/i;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...REAL_PHRASES],
});

function isMeant(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const found = text.slice(startIndex, endIndex + 1);
  const start = text.slice(0, startIndex).split(/\P{L}/u).at(-1) ?? '';
  const ending = text.slice(endIndex + 1).split(/\P{L}/u)[0] ?? '';
  const word = wordsOf(start + found + ending).join('');

  // The matcher reads digits as letters, but "455" is a house number.
  if (REAL_WORDS.test(word) || /^\d+$/.test(word)) return false;
  return NEVER_BY_CHANCE.test(found) || (STARTS.test(start) && ENDINGS.test(ending));
}

/** For the names and titles that strangers see. Takes each text under its field's name. */
export function requireDecentWords(fields: Record<string, string | undefined>): void {
  for (const [field, typed = ''] of Object.entries(fields)) {
    const text = typed.replaceAll('-', ' ');
    if (matcher.getAllMatches(text).some((match) => isMeant(text, match))) {
      throw invalid({ [field]: 'Other owners see this, so please choose kinder words.' });
    }
  }
}

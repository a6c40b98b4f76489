import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';
import { invalid } from '../platform/errors.ts';

const DOG_WORDS = ['shih tzu', 'shihtzu', 'shitzu', 'cocker', 'cockapoo', 'cockalier'];

/** Surnames, and the stores and parks that are named after people. */
const REAL_NAMES = ["dick's", 'dick’s', 'dickerson', 'dickey', 'dickinson', 'dickson', 'cummings'];

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...DOG_WORDS, ...REAL_NAMES],
});

/** For the names and titles that strangers see. Takes each text under its field's name. */
export function requireDecentWords(fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && matcher.hasMatch(text)) {
      throw invalid({ [field]: 'Other owners see this, so please choose kinder words.' });
    }
  }
}

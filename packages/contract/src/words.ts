import Fuse from 'fuse.js';

/** Fuse's score is about the share of letters that differ. */
const SPELLING_TOLERANCE = 0.2;

/** The words of a text for comparing: lower case, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .toLowerCase();
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function isSpelledAlike(one: string, other: string): boolean {
  const [shorter, longer] = one.length <= other.length ? [one, other] : [other, one];
  // Looking for the longer in the shorter makes every missing letter count.
  const options = { threshold: SPELLING_TOLERANCE, ignoreLocation: true, includeScore: true };
  const [match] = new Fuse([shorter], options).search(longer);
  return (match?.score ?? 1) <= SPELLING_TOLERANCE;
}

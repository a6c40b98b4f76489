import { wordsOf } from '@wagabout/contract';

const DIRECTIONS = `
  north n no, south s so, east e, west w,
  northeast ne, northwest nw, southeast se, southwest sw`;

// Saint and street share a group because nothing in "St" tells them apart.
const ABBREVIATIONS = `
  saint street st str, sainte ste, fort ft, mount mt, mountain mtn, point pt, heights hts,
  springs spgs, junction jct, center centre ctr, village vlg, valley vly, beach bch, lake lk,
  creek crk, ridge rdg, hill hl, hills hls, grove grv, harbor hbr, canyon cyn, park pk,
  alley aly, avenue ave av, bend bnd, boulevard blvd, bypass byp, causeway cswy, circle cir,
  county cnty, court ct, cove cv, crescent cres, crossing xing, drive dr, expressway expy,
  extension ext, freeway fwy, highway hwy, hollow holw, landing lndg, lane ln, manor mnr,
  parkway pkwy pky, place pl, plaza plz, road rd, route rte rt, square sq, terrace ter terr,
  trace trce, trail trl, turnpike tpke, view vw`;

const ORDINALS = `
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth, 10 tenth,
  11 eleventh, 12 twelfth, 13 thirteenth, 14 fourteenth, 15 fifteenth, 16 sixteenth,
  17 seventeenth, 18 eighteenth, 19 nineteenth, 20 twentieth, 30 thirtieth, 40 fortieth,
  50 fiftieth, 60 sixtieth, 70 seventieth, 80 eightieth, 90 ninetieth`;

const TENS = wordsOf('twenty thirty forty fifty sixty seventy eighty ninety');

const DOTTED_INITIALS = /\b([a-z])\.([a-z])\b/gi;
const DIRECTION_AGAINST_NUMBER = /\b([nsew])(?=\d+(st|nd|rd|th)\b)/gi;

/** The ending may be unfinished, as in "26t". */
const ORDINAL_ENDING = /(?<=^\d+)(st?|nd?|rd?|th?)$/;

/** Each group lists the spellings of one word, the standard one first. */
function groupsIn(list: string): string[][] {
  return list.split(',').map(wordsOf);
}

const GROUPS = [DIRECTIONS, ABBREVIATIONS, ORDINALS].flatMap(groupsIn);
const GROUP_OF = new Map(GROUPS.flatMap((group) => group.map((word) => [word, group])));
const DIRECTION_WORDS = new Set(wordsOf(DIRECTIONS));

/** The one spelling under which a word is compared: "4th" and "fourth" both give "4". */
export function standardWord(word: string): string {
  return GROUP_OF.get(word)?.[0] ?? word.replace(ORDINAL_ENDING, '');
}

/** The standard words that an unfinished one may turn out to be, beside those that it begins. */
export function completionsOf(start: string): string[] {
  const spellings = [...GROUP_OF.keys()].filter((word) => word.startsWith(start));
  return [...new Set([start, ...spellings].map(standardWord))];
}

export function isStreetWord(word: string): boolean {
  return GROUP_OF.has(word);
}

/** The word that a street is filed under, since people leave out the "East" of East Main Street. */
export function keywordOf(streetWords: string[]): string {
  return streetWords.find((word) => !DIRECTION_WORDS.has(word)) ?? streetWords.at(-1) ?? '';
}

/** Like `wordsOf`, but "N.W." is one word, "W26th" is two, and "Twenty-Sixth" is "26". */
export function addressWordsOf(text: string): string[] {
  const words: string[] = [];
  const spaced = text.replace(DOTTED_INITIALS, '$1$2').replace(DIRECTION_AGAINST_NUMBER, '$1 ');
  for (const word of wordsOf(spaced)) {
    const tens = TENS.indexOf(words.at(-1) ?? '');
    const unit = standardWord(word);
    if (tens >= 0 && /^\d$/.test(unit)) words.splice(-1, 1, `${tens + 2}${unit}`);
    else words.push(word);
  }
  return words;
}

export function standardWordsOf(text: string): string[] {
  return addressWordsOf(text).map(standardWord);
}

/** Has no spaces, so that "De Kalb" and "DeKalb" are one name. */
export function nameKey(words: string[]): string {
  return words.map(standardWord).join('');
}

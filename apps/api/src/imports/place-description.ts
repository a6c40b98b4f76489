import { wordsOf, type PlaceCategory, type PlaceFields } from '@wagabout/contract';

/** What a file says of a place, apart from where it is. It may not say what kind it is. */
export type PlaceDescription = Required<Omit<PlaceFields, 'point' | 'category'>> & {
  category: PlaceCategory | undefined;
};

/** OpenStreetMap's tag values, and what people write. The first match wins, as in "beer garden". */
const CATEGORY_WORDS: [PlaceCategory, string][] = [
  ['vet', 'vet veterinary veterinarian'],
  ['restaurant', 'restaurant diner fast'],
  ['cafe', 'cafe coffee cream'],
  ['bar', 'bar pub beer biergarten brewery taproom winery'],
  ['hotel', 'hotel motel hostel inn guest lodging'],
  ['store', 'store shop retail'],
  ['park', 'park garden beach reserve recreation run leash'],
  ['other', 'other'],
];

export function categoryNamedIn(text: string): PlaceCategory | undefined {
  const words = wordsOf(text).map((word) => word.replace(/s$/, ''));
  const [category] =
    CATEGORY_WORDS.find(([, names]) => wordsOf(names).some((name) => words.includes(name))) ?? [];
  return category;
}

/** Joins the parts as on an envelope. A street that has a comma is the whole address already. */
export function joinAddress(street: string, town: string, state: string, postcode: string): string {
  if (street.includes(',')) return street;
  const region = street || town ? `${state} ${postcode}`.trim() : '';
  return [street, town, region].filter(Boolean).join(', ');
}

import {
  placeCategorySchema,
  wordsOf,
  type PlaceCategory,
  type PlaceFields,
} from '@wagabout/contract';

/** What a file says of a place, apart from where it is. It may not say what kind it is. */
export type PlaceDescription = Required<Omit<PlaceFields, 'point' | 'category'>> & {
  category: PlaceCategory | undefined;
};

/** Covers OpenStreetMap's tag values, and what people write in a category column. */
const CATEGORY_WORDS: Record<PlaceCategory, string> = {
  restaurant: 'restaurant diner fast',
  bar: 'bar pub biergarten brewery taproom winery',
  hotel: 'hotel motel hostel inn guest lodging',
  park: 'park garden beach reserve recreation run leash',
  cafe: 'cafe coffee cream',
  store: 'store shop retail',
  vet: 'vet veterinary veterinarian',
  other: 'other',
};

export function categoryNamedIn(text: string): PlaceCategory | undefined {
  const words = wordsOf(text).map((word) => word.replace(/s$/, ''));
  return placeCategorySchema.options.find((category) =>
    wordsOf(CATEGORY_WORDS[category]).some((word) => words.includes(word)),
  );
}

/** Joins the parts as on an envelope. A street that has a comma is the whole address already. */
export function joinAddress(street: string, town: string, state: string, postcode: string): string {
  if (street.includes(',')) return street;
  const region = street || town ? `${state} ${postcode}`.trim() : '';
  return [street, town, region].filter(Boolean).join(', ');
}

import { placeCategorySchema, type Amenity, type Place } from './places.ts';

const FILLER = /(^|\s)((dog|pet)[\s-]?friendly|near me\b|nearby|(and|at|in|near|the)(?=\s+\S))/gi;
const PLURAL_KIND = new RegExp(`\\b(run|${placeCategorySchema.options.join('|')})s\\b`, 'gi');

type NamedPlace = Pick<Place, 'name' | 'category'> & { amenities?: Amenity[] };

/** A place answers to its name and its kind, so that "dog park" finds one called Genesee. */
export function searchableName({ name, category, amenities = [] }: NamedPlace): string {
  return `${name} ${amenities.includes('off_leash_area') ? 'off-leash dog run' : ''} ${category}`;
}

/** What a place must match: of "dog friendly cafes in Boston", only "cafe" and "Boston". */
export function searchTerms(typed: string): string {
  return typed.replace(FILLER, ' ').replace(PLURAL_KIND, '$1').trim();
}

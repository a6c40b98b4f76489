import { AMENITY_LABELS, placeCategorySchema, type Amenity, type Place } from './places.ts';

const FILLER =
  /(^|\s)((dog|pet)[\s-]?friendly|near me\b|nearby|(and|at|in|near|the|with( an?)?)(?=\s+\S))/gi;
const PLURAL_KIND = new RegExp(`\\b(run|${placeCategorySchema.options.join('|')})s\\b`, 'gi');

type NamedPlace = Pick<Place, 'name' | 'category'> & { amenities?: Amenity[] };

/** A place answers to its name, kind and amenities, so that "fenced dog park" finds one called Genesee. */
export function searchableName({ name, category, amenities = [] }: NamedPlace): string {
  const kind = amenities.includes('off_leash_area') ? `dog run ${category}` : category;
  return [name, kind, ...amenities.map((amenity) => AMENITY_LABELS[amenity])].join(' ');
}

/** What a place must match: of "dog friendly cafes in Boston", only "cafe" and "Boston". */
export function searchTerms(typed: string): string {
  return typed.replace(FILLER, ' ').replace(PLURAL_KIND, '$1').trim();
}

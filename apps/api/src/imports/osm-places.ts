import type { Amenity } from '@wagabout/contract';
import { compact } from 'es-toolkit';
import { cleanText } from './columns.ts';
import { categoryNamedIn, joinAddress, type PlaceDescription } from './place-description.ts';
import { Skip, type SourceRecord } from './source-record.ts';

export const OSM_CREDIT = '© OpenStreetMap contributors';

export const UNNAMED_DOG_PARK = 'Dog park';

const OSM_KEYS = ['@id', 'osm_id', 'dog', 'leisure', 'amenity', 'tourism', 'shop', 'highway'];

/** What each value of the `dog` tag states. */
const POLICIES = new Map([
  ['yes', 'Dogs are welcome.'],
  ['designated', 'Dogs are welcome.'],
  ['leashed', 'Dogs are welcome on a leash.'],
  ['unleashed', 'Dogs are welcome off leash.'],
  ['outside', 'Dogs are welcome outside only.'],
]);

/** Gives a tag's value, which is empty when it is not set. */
type Tag = (key: string) => string;

export function isOsmFeature({ geometry, values }: SourceRecord): boolean {
  return geometry !== undefined && OSM_KEYS.some((key) => key in values);
}

function isDogPark(tag: Tag): boolean {
  return tag('leisure') === 'dog_park';
}

function requireWelcome(tag: Tag): void {
  if (tag('dog') === 'no') throw new Skip('dogs are not allowed');
  if (!isDogPark(tag) && !POLICIES.has(tag('dog'))) throw new Skip('not tagged as welcoming dogs');
  if (['private', 'no'].includes(tag('access'))) throw new Skip('private');
  if (tag('highway')) throw new Skip('a road or path');
}

/** Half of all dog parks have no name, and their two sides are often mapped apart. */
function nameOf(tag: Tag): string {
  if (tag('name') || !isDogPark(tag)) return tag('name');
  if (tag('small_dog') === tag('large_dog')) return UNNAMED_DOG_PARK;
  if (tag('small_dog') === 'designated') return 'Small dog park';
  return tag('large_dog') === 'designated' ? 'Large dog park' : UNNAMED_DOG_PARK;
}

function policyOf(tag: Tag): string {
  const exceptions = tag('dog:conditional');
  return compact([POLICIES.get(tag('dog')), exceptions && `Exceptions: ${exceptions}`]).join(' ');
}

function amenitiesOf(tag: Tag): Amenity[] {
  return compact<Amenity | false>([
    (isDogPark(tag) ? tag('dog') !== 'leashed' : tag('dog') === 'unleashed') && 'off_leash_area',
    (tag('barrier') === 'fence' || tag('fenced') === 'yes') && 'fenced',
    tag('outdoor_seating') === 'yes' && 'patio',
  ]);
}

export function describeOsmFeature({ values }: SourceRecord): PlaceDescription {
  const tag: Tag = (key) => cleanText(values[key]);
  requireWelcome(tag);

  const kind = ['amenity', 'leisure', 'tourism', 'natural', 'craft'].map(tag).join(' ');
  const street = tag('addr:street') && `${tag('addr:housenumber')} ${tag('addr:street')}`.trim();
  return {
    name: nameOf(tag),
    category: categoryNamedIn(kind) ?? (tag('shop') ? 'store' : undefined),
    address: joinAddress(street, tag('addr:city'), tag('addr:state'), tag('addr:postcode')),
    policy: policyOf(tag),
    amenities: amenitiesOf(tag),
  };
}

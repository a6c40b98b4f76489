import { distanceKm, type GeocodeResult, type Point } from '@wagabout/contract';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import type { Database } from '../platform/database/connection.ts';
import { matchAddress, type WantedAddress } from './address-match.ts';
import { selectAddresses, selectPlaceAddresses } from './address-queries.ts';
import type { Gazetteer } from './gazetteer.ts';
import { keywordOf, standardWordsOf } from './spellings.ts';
import { toStreetAddress, type StreetAddress } from './street-address.ts';

function toAddressResult(address: StreetAddress): GeocodeResult {
  const { number, street, town, state, postcode, lat, lng } = address;
  const label = compact([`${number} ${street}`, town, `${state} ${postcode}`.trim()]).join(', ');
  return { label, point: { lat, lng }, precision: 'address' };
}

function doorKey({ street, town, state }: StreetAddress): string {
  return standardWordsOf(`${street} ${town} ${state}`).join(' ');
}

/** Looks in the imported addresses, the bundled ones and those of places, trusted in that order. */
export async function findAddresses(
  db: Database,
  gazetteer: Gazetteer,
  wanted: WantedAddress,
  origin: Point | null,
): Promise<GeocodeResult[]> {
  const { number, words, postcode, towns } = wanted;
  if (number === '' || words.length === 0) return [];

  const near = compact([...towns, gazetteer.postcodes.get(postcode), origin]);
  const [imported, places] = await Promise.all([
    selectAddresses(db, number, keywordOf(words), near),
    selectPlaceAddresses(db, number, keywordOf(words), near),
  ]);
  const ofPlaces = places.map((place) => toStreetAddress(place.address, place));
  const matches = [...imported, ...gazetteer.addresses, ...ofPlaces]
    .filter((address) => address.number === number)
    .flatMap((address) => matchAddress(gazetteer, wanted, address) ?? []);

  return sortBy(
    uniqBy(matches, ({ address }) => doorKey(address)),
    ['doubts', ({ address }) => (origin ? distanceKm(origin, address) : 0)],
  ).map(({ address }) => toAddressResult(address));
}

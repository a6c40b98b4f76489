import { allItems, bodyOf } from './client.ts';
import { AUSTIN } from './points.ts';

export const placeFields = (fields = {}) => ({
  name: 'Cedar Creek Dog Run',
  category: 'park',
  point: AUSTIN,
  address: '410 Cedar St, Austin, TX',
  policy: 'Off leash inside the fence.',
  amenities: [],
  ...fields,
});

export const newPlace = async (owner, fields) =>
  bodyOf(await owner.post('/places', placeFields(fields)));

export async function verifiedPlace(staff, fields) {
  const { id } = await newPlace(staff, fields);
  return bodyOf(await staff.post(`/staff/places/${id}/verify`));
}

export const newSuggestedEdit = async (owner, place, fields) =>
  bodyOf(await owner.post(`/places/${place.id}/suggested-edits`, fields));

/** The whole world's map, unless the query has a `bbox`. */
export const mapOf = async (owner, query = {}) =>
  bodyOf(await owner.get(`/places?${new URLSearchParams(query)}`));

/** Every place by distance from Austin, unless the query has its own `lat` and `lng`. */
export const nearestPlaces = (owner, query = {}) =>
  allItems(owner, `/places/nearest?${new URLSearchParams({ ...AUSTIN, ...query })}`);

import { fireEvent, screen } from '@testing-library/react-native';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { tap } from './gestures';
import { openAppAs } from './phone';

export const DENVER = { lat: 39.7392, lng: -104.9847 };
export const SEARCH = 'Place, address or city';

const topMap = async () => (await screen.findAllByTestId('map')).at(-1);

/** Brings the map on top to rest over a point, as a drag and a pinch would. */
export const moveMapTo = async (center, zoom = 16) =>
  fireEvent(await topMap(), 'move', { center, zoom });

export const failMapTiles = async () => fireEvent(await topMap(), 'loadFailed');

export async function openMapAs(owner, phoneFields) {
  const phone = await openAppAs(owner, phoneFields);
  await tap('Map');
  return phone;
}

export async function openMapWith(...places) {
  const owner = await newOwner();
  for (const fields of places) await newPlace(owner, fields);
  return openMapAs(owner);
}

import { fireEvent, screen } from '@testing-library/react-native';
import { tap } from './gestures';
import { openAppAs } from './phone';

const topMap = async () => (await screen.findAllByTestId('map')).at(-1);

/** Brings the map on top to rest over a point, as a drag and a pinch would. */
export const moveMapTo = async (center, zoom = 16) => fireEvent(await topMap(), 'move', { center, zoom });

export const failMapTiles = async () => fireEvent(await topMap(), 'loadFailed');

export async function openMapAs(owner, phoneFields) {
  const phone = await openAppAs(owner, phoneFields);
  await tap('Map');
  return phone;
}

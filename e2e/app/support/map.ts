import { fireEvent, screen } from '@testing-library/react-native';

/** Brings the map on top to rest over a point, as a drag and a pinch would. */
export async function moveMapTo(center, zoom = 16) {
  await fireEvent((await screen.findAllByTestId('map')).at(-1), 'move', { center, zoom });
}

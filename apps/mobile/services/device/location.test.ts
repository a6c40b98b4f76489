import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location');

afterEach(() => jest.useRealTimers());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the system’s %j reads as %s', async (answer, permission) => {
  getForegroundPermissionsAsync.mockResolvedValue(answer);

  expect(await location.getPermission()).toBe(permission);
});

test('a fix becomes a point', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30.2, longitude: -97.7 } });

  expect(await location.getPosition()).toEqual({ lat: 30.2, lng: -97.7 });
});

test('there is no position when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition()).toBeNull();
});

test('it stops waiting for a fix after 10 seconds', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});

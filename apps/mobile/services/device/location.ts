import { withTimeout } from 'es-toolkit/promise';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Location } from '../location';

const FIX_TIMEOUT_MS = 10_000;

export const location: Location = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  getPosition: () =>
    withTimeout(
      () => getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      FIX_TIMEOUT_MS,
    ).then(
      ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
      () => null,
    ),
};

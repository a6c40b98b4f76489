import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Location } from '../location';

const FIX_TIMEOUT_MS = 10_000;

// Closing Android's settings dialog is a return to the foreground, which would open it again.
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };

export const location: Location = {
  async getPermission() {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    // Android asks again after a first refusal, and after "Only this time".
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  getPosition: () =>
    withTimeout(() => getCurrentPositionAsync(FIX_OPTIONS), FIX_TIMEOUT_MS).then(
      ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
      () => null,
    ),
};

import { createSignInProvider } from '@/services/device/sign-in';
import type { Services } from '@/services/services';
import { DEV_CLIENT_ID, DEV_PROVIDER_NAME } from '../provider-client';
import { StandInMap } from '../stand-ins/StandInMap';
import { links } from './links';
import { createLocation } from './location';
import { connectivity, openSocket } from './network';
import { photos } from './photos';
import { push } from './push';
import { sharing } from './sharing';
import { oldTokenStorage, storage, tokenStorage } from './storage';

const serverUrl = String(process.env.EXPO_PUBLIC_SERVER_URL);

export const browserServices: Services = {
  serverUrl,
  connectivity,
  haptics: { success: () => navigator.vibrate?.(20) },
  links,
  location: createLocation(serverUrl),
  MapView: StandInMap,
  openSocket,
  photos,
  push,
  sharing,
  // The phone's own service, which works in a browser too.
  signInProvider: createSignInProvider({
    issuer: String(process.env.EXPO_PUBLIC_OIDC_ISSUER),
    clientId: DEV_CLIENT_ID,
    providerName: DEV_PROVIDER_NAME,
  }),
  storage,
  tokenStorage,
  oldTokenStorage,
};

import type { Services } from '../services';
import { readBuildSettings } from './build-settings';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { createMapView } from './map';
import { connectivity, openSocket } from './network';
import { photos } from './photos';
import { push } from './push';
import { sharing } from './sharing';
import { createSignInProvider } from './sign-in';
import { createTokenStorage, storage } from './storage';

export function createDeviceServices(): Services {
  const settings = readBuildSettings();
  return {
    serverUrl: settings.serverUrl,
    connectivity,
    haptics,
    links,
    location,
    MapView: createMapView(settings.mapboxToken),
    openSocket,
    photos,
    push,
    sharing,
    signInProvider: createSignInProvider(settings),
    storage,
    tokenStorage: createTokenStorage('session-token'),
    oldTokenStorage: createTokenStorage('old-session-token'),
  };
}

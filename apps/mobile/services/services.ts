import { createContext } from 'react';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Location } from './location';
import type { MapView } from './map';
import type { Connectivity, OpenSocket } from './network';
import type { Photos } from './photos';
import type { PushGateway } from './push';
import type { Sharing } from './sharing';
import type { SignInProvider } from './sign-in';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Every ability of the phone that the app uses. An entry point hands them to `App`. */
export interface Services {
  serverUrl: string;
  connectivity: Connectivity;
  haptics: Haptics;
  links: Links;
  location: Location;
  MapView: MapView;
  openSocket: OpenSocket;
  photos: Photos;
  push: PushGateway;
  sharing: Sharing;
  signInProvider: SignInProvider;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** Holds a signed-out token until the server has revoked it. */
  oldTokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

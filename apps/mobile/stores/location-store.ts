import type { Point } from '@wagabout/contract';
import { createStore, type StoreApi } from 'zustand';
import type { Permission } from '@/services/permission';

export interface LocationState {
  /** Undefined until the phone has first answered, as is `position`. */
  permission: Permission | undefined;
  position: Point | null | undefined;
  /** When the phone last answered, with a fix or without. Null once it may have moved unseen. */
  locatedAt: number | null;
  /** The server has been told where the phone is since the app came to the front. */
  isOriginCurrent: boolean;
}

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({
    permission: undefined,
    position: undefined,
    locatedAt: null,
    isOriginCurrent: false,
  }));
}

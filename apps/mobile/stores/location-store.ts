import type { Point } from '@wagabout/contract';
import { createStore, type StoreApi } from 'zustand';
import type { Permission } from '@/services/permission';

/** Each is undefined until the phone has first answered. */
export interface LocationState {
  permission: Permission | undefined;
  position: Point | null | undefined;
}

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({ permission: undefined, position: undefined }));
}

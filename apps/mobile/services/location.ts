import type { Point } from '@wagabout/contract';
import type { Permission } from './permission';

export interface Location {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null when no fix comes in time. */
  getPosition(): Promise<Point | null>;
}

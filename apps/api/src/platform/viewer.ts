import type { Access, Point, Role } from '@wagabout/contract';
import { forbidden } from './errors.ts';

/** The signed-in owner who is making a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  displayName: string;
  role: Role;
  /** The organisation that staff and partners act for. */
  partnerId: string | null;
  /** Null until they have given a home or a location. */
  origin: Point | null;
  timeZone: string;
  radiusKm: number;
  suspensionReason: string | null;
}

export function isStaff(viewer: Pick<Viewer, 'role'>): boolean {
  return viewer.role !== 'owner';
}

export function isOperator(viewer: Pick<Viewer, 'role'>): boolean {
  return viewer.role === 'staff';
}

export function requireAccess(viewer: Viewer, access: Access): void {
  if (access !== 'session' && viewer.suspensionReason !== null) {
    throw forbidden('Your account is suspended.', 'suspended');
  }
  if (access === 'staff' && !isStaff(viewer)) throw forbidden('Only staff can do this.');
  if (access === 'operator' && !isOperator(viewer)) {
    throw forbidden('Only Wagabout staff can do this.');
  }
}

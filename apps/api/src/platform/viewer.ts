import type { Access, Point, Role } from '@wagabout/contract';
import { invariant } from 'es-toolkit';
import { forbidden } from './errors.ts';

/** The signed-in owner who is making a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  displayName: string;
  role: Role;
  /** The organization that staff and partners act for. */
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

/** A partner's own staff act for it, and so do Wagabout's. */
export function canActFor(viewer: Viewer, partnerId: string): boolean {
  return isOperator(viewer) || viewer.partnerId === partnerId;
}

export function partnerIdOf(staff: Viewer): string {
  invariant(staff.partnerId, 'Staff always act for an organization.');
  return staff.partnerId;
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

import type { Permission } from '@/services/permission';

const ABILITIES = ['location', 'notifications'] as const;
type Ability = (typeof ABILITIES)[number];

const keyOf = (ability: Ability): string => `permission:${ability}`;

export function permissionFor(ability: Ability): Permission {
  return (sessionStorage.getItem(keyOf(ability)) as Permission | null) ?? 'undetermined';
}

/** Asks once, as a phone does. */
export function askFor(ability: Ability): Permission {
  if (permissionFor(ability) === 'undetermined') {
    const allowed = window.confirm(`Allow Wagabout to use ${ability}?`);
    sessionStorage.setItem(keyOf(ability), allowed ? 'granted' : 'denied');
  }
  return permissionFor(ability);
}

export function allowEverything(): void {
  for (const ability of ABILITIES) sessionStorage.setItem(keyOf(ability), 'granted');
}

import type { Settings } from '../../platform/settings.ts';

export function eventPageUrl(settings: Settings, eventId: string): string {
  return `${settings.PUBLIC_URL}/e/${eventId}`;
}

export function inviteUrl(settings: Settings, code: string): string {
  return `${settings.PUBLIC_URL}/i/${code}`;
}

import type { Account, Point } from '@wagabout/contract';
import type { Location } from '@/services/location';
import { DOWNTOWN } from '../sample-data/city';
import { askFor, permissionFor } from './permissions';
import { tokenStorage } from './storage';

/** Puts each sample owner at their own home, and a new one downtown, wherever the browser is. */
export function createLocation(serverUrl: string): Location {
  async function homePoint(): Promise<Point | null> {
    const headers = { Authorization: `Bearer ${await tokenStorage.read()}` };
    const reply = await fetch(`${serverUrl}/me`, { headers }).catch(() => null);
    return reply?.ok ? ((await reply.json()) as Account).homePoint : null;
  }

  return {
    async getPermission() {
      const permission = permissionFor('location');
      // Sample owners skipped Onboarding, where they would have been asked.
      return permission === 'undetermined' && (await homePoint()) ? 'granted' : permission;
    },
    requestPermission: async () => askFor('location'),
    getPosition: async () => (await homePoint()) ?? DOWNTOWN,
  };
}

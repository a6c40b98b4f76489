import { MATCHES_PER_DAY } from '@wagabout/contract';
import type { RawBuilder } from 'kysely';
import { selectDogsOf, type DogRow } from '../dogs/dog-queries.ts';
import type { Context } from '../platform/context.ts';
import type { Viewer } from '../platform/viewer.ts';
import { isMatchCandidate } from './match-queries.ts';
import { findNearest } from './nearby.ts';
import { sharesSizeAndEnergy, sharesSizeOrEnergy } from './trait-queries.ts';

/** The ids of the dogs that an owner was matched with before. */
interface EarlierMatches {
  yesterday: string[];
  lately: string[];
}

interface Preference {
  traits?: RawBuilder<boolean>;
  except: string[];
}

/** Best first. Without `lately`, the same six neighbors would take turns forever. */
function preferencesOf(ownDogs: DogRow[], { yesterday, lately }: EarlierMatches): Preference[] {
  const anyDog = [{ except: yesterday }, { except: [] }];
  if (ownDogs.length === 0) return [{ except: lately }, ...anyDog];
  return [
    { traits: sharesSizeAndEnergy(ownDogs), except: lately },
    { traits: sharesSizeAndEnergy(ownDogs), except: yesterday },
    { traits: sharesSizeOrEnergy(ownDogs), except: yesterday },
    ...anyDog,
  ];
}

/** Takes the nearest dogs that fit each preference in turn, until there are enough. */
export async function pickMatches(
  context: Context,
  viewer: Viewer,
  earlier: EarlierMatches,
): Promise<string[]> {
  async function find({ traits, except }: Preference, limit: number): Promise<string[]> {
    const condition = isMatchCandidate(viewer.id, except);
    const rows = await findNearest(context, viewer, { traits, condition, limit });
    return rows.map((row) => row.id);
  }

  // An empty pick is not stored and so repeats on every request. This keeps it to one search.
  const [anyCandidate] = await find({ except: [] }, 1);
  if (!anyCandidate) return [];

  const ownDogs = await selectDogsOf(context.db, viewer.id);
  const picked: string[] = [];
  for (const { traits, except } of preferencesOf(ownDogs, earlier)) {
    const missing = MATCHES_PER_DAY - picked.length;
    if (missing === 0) break;
    picked.push(...(await find({ traits, except: [...except, ...picked] }, missing)));
  }
  return picked;
}

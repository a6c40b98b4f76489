import { TZDate } from '@date-fns/tz';
import type { DogProfile, Page } from '@wagabout/contract';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../platform/context.ts';
import { wholeList } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { deleteMatchesBefore, insertMatches, selectMatchesOf } from './match-queries.ts';
import { pickMatches } from './pick-matches.ts';
import { findProfiles, toDogProfile } from './profiles.ts';

const DAY_STARTS_AT_HOUR = 4;
const DAYS_REMEMBERED = 14;

function matchDay(now: TZDate, daysAgo = 0): string {
  const isStillLastNight = now.getHours() < DAY_STARTS_AT_HOUR;
  const date = subDays(now, isStillLastNight ? daysAgo + 1 : daysAgo);
  return formatISO(date, { representation: 'date' });
}

async function todaysMatchIds(context: Context, viewer: Viewer): Promise<string[]> {
  const { db, clock } = context;
  const now = new TZDate(clock.now(), viewer.timeZone);
  const [today, yesterday] = [matchDay(now), matchDay(now, 1)];
  const history = await selectMatchesOf(db, viewer.id);
  const stored = history.find(({ day }) => day === today);
  if (stored) return stored.dogIds;

  const dogIds = await pickMatches(context, viewer, {
    yesterday: history.find(({ day }) => day === yesterday)?.dogIds ?? [],
    lately: history.flatMap((matches) => matches.dogIds),
  });
  // An empty pick is not stored, so a dog that joins at noon can still be today's match.
  if (dogIds.length === 0) return [];

  await deleteMatchesBefore(db, viewer.id, matchDay(now, DAYS_REMEMBERED));
  return insertMatches(db, { userId: viewer.id, day: today, dogIds });
}

export async function listTodaysMatches(
  context: Context,
  viewer: Viewer,
): Promise<Page<DogProfile>> {
  const rows = await findProfiles(context, viewer, await todaysMatchIds(context, viewer));
  return wholeList(rows.map(toDogProfile));
}

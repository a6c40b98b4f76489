import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import type { Matches } from '../platform/database/tables.ts';
import { wasWaggedBy } from '../wags/wag-queries.ts';

type MatchRow = Selectable<Matches>;

export function isMatchCandidate(userId: string, exceptIds: string[]): RawBuilder<boolean> {
  return sql`not (${wasWaggedBy(userId)} or ${isAnyOf('dogs.id', exceptIds)})`;
}

export function selectMatchesOf(db: Database, userId: string): Promise<MatchRow[]> {
  return db.selectFrom('matches').selectAll().where('userId', '=', userId).execute();
}

/** Resolves to the ids that are stored, which are another request's if it got there first. */
export async function insertMatches(db: Database, matches: MatchRow): Promise<string[]> {
  const { dogIds } = await db
    .insertInto('matches')
    .values(matches)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'day']).doUpdateSet({ dogIds: sql`matches.dog_ids` }),
    )
    .returning('dogIds')
    .executeTakeFirstOrThrow();
  return dogIds;
}

export async function deleteMatchesBefore(
  db: Database,
  userId: string,
  day: string,
): Promise<void> {
  await db.deleteFrom('matches').where('userId', '=', userId).where('day', '<', day).execute();
}

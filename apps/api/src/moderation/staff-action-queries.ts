import type { StaffAction } from '@wagabout/contract';
import type { Insertable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { StaffActions } from '../platform/database/tables.ts';

type StaffActionRow = Omit<StaffAction, 'createdAt'> & { createdAt: Date };

export async function insertStaffAction(
  db: Database,
  action: Insertable<StaffActions>,
): Promise<void> {
  await db.insertInto('staffActions').values(action).execute();
}

export function selectStaffActions(
  db: Database,
  cursor: string | undefined,
): Promise<StaffActionRow[]> {
  const query = db
    .selectFrom('staffActions as actions')
    .innerJoin('partners', 'partners.id', 'actions.partnerId')
    .leftJoin('users as actor', 'actor.id', 'actions.actorId')
    .leftJoin('users as owner', 'owner.id', 'actions.ownerId')
    .selectAll('actions')
    .select([
      'partners.name as partnerName',
      'actor.displayName as actorName',
      'owner.displayName as ownerName',
    ]);
  return newestFirst(query, ['actions.createdAt', 'actions.id'], cursor).execute();
}

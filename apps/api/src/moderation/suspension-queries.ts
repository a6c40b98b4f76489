import type { SuspendedOwner } from '@wagabout/contract';
import type { NotNull } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';

type SuspendedRow = Omit<SuspendedOwner, 'suspendedAt'> & { suspendedAt: Date };

export function selectSuspended(db: Database, cursor: string | undefined): Promise<SuspendedRow[]> {
  const suspended = db
    .selectFrom('users')
    .innerJoin('staffActions as actions', 'actions.ownerId', 'users.id')
    .select(['users.id', 'displayName', 'suspensionReason as reason'])
    .select(({ fn }) => fn.max('actions.createdAt').as('suspendedAt'))
    .where('suspensionReason', 'is not', null)
    .where('actions.kind', '=', 'owner_suspended')
    .groupBy('users.id')
    .$narrowType<{ reason: NotNull }>();
  const query = db.selectFrom(suspended.as('suspended')).selectAll();
  return newestFirst(query, ['suspendedAt', 'id'], cursor).execute();
}

import type { Page, PageQuery, StaffAction, StaffActionKind } from '@wagabout/contract';
import type { Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { partnerIdOf, type Viewer } from '../platform/viewer.ts';
import { insertStaffAction, selectStaffActions } from './staff-action-queries.ts';

interface ActionDetails {
  /** What the place, dog, event or offer is called. */
  title?: string;
  /** The owner whom it concerns. The title and reason are erased with their account. */
  ownerId?: string | null;
  reason?: string;
}

/** Call it inside the transaction that makes the change. */
export async function recordStaffAction(
  { db, clock }: Context,
  viewer: Viewer,
  kind: StaffActionKind,
  details: ActionDetails,
): Promise<void> {
  const actor = { actorId: viewer.id, partnerId: partnerIdOf(viewer) };
  await insertStaffAction(db, { ...details, ...actor, kind, createdAt: clock.now() });
}

export async function listStaffActions(
  { db }: Context,
  { cursor }: PageQuery,
): Promise<Page<StaffAction>> {
  return toPage(
    await selectStaffActions(db, cursor),
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    (row) => [row.createdAt, row.id],
  );
}

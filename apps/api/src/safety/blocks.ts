import type { BlockedOwner, Page, PageQuery } from '@wagabout/contract';
import { selectAccount } from '../accounts/account-queries.ts';
import { ownerNotFound } from '../accounts/accounts.ts';
import { separateInEvents } from '../events/removals/departures.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { invalid } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import { deleteBlock, insertBlock, selectBlocks } from './block-queries.ts';

export async function listBlockedOwners(
  { db }: Context,
  viewer: Viewer,
  { cursor }: PageQuery,
): Promise<Page<BlockedOwner>> {
  return toPage(
    await selectBlocks(db, viewer.id, cursor),
    ({ owner, conversationId }) => ({ ...owner, conversationId }),
    ({ owner, createdAt }) => [createdAt, owner.id],
  );
}

export function blockOwner(context: Context, viewer: Viewer, userId: string): Promise<void> {
  if (userId === viewer.id) throw invalid({ userId: 'You can’t block yourself.' });

  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    if (!(await selectAccount(db, userId))) throw ownerNotFound();
    await insertBlock(db, { blockerId: viewer.id, blockedId: userId, createdAt: clock.now() });
    await separateInEvents(context, viewer.id, userId);
  });
}

export function unblockOwner({ db }: Context, viewer: Viewer, userId: string): Promise<void> {
  return deleteBlock(db, viewer.id, userId);
}

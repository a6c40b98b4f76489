import { separateInEvents, withdrawFromEvents } from '../events/departures.ts';
import { inTransaction } from '../platform/context.ts';

/** Reads and writes the rows of other areas that events depend on. */
export function recordsOf(server) {
  const insert = (table, row) =>
    server.context.db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();
  const createdAt = new Date();

  return {
    noticesOf: (owner, kind) =>
      server.context.db
        .selectFrom('notifications')
        .innerJoin('notificationRecipients', 'notificationId', 'id')
        .select(['title', 'body', 'actorId'])
        .where((eb) => eb.and({ userId: owner.id, kind }))
        .execute(),
    wag: (from, to) =>
      insert('wags', { fromDogId: from.dog.id, toDogId: to.dog.id, day: '2027-01-01', createdAt }),
    async chat(one, other) {
      const { id } = await insert('conversations', { lastSeq: 1, createdAt });
      await insert('conversationMembers', [
        { conversationId: id, userId: one.id, otherUserId: other.id },
        { conversationId: id, userId: other.id, otherUserId: one.id },
      ]);
    },
    async block(blocker, blocked) {
      await insert('blocks', { blockerId: blocker.id, blockedId: blocked.id, createdAt });
      await separateInEvents(server.context, blocker.id, blocked.id);
    },
    deleteAccount: ({ id }) =>
      inTransaction(server.context, async (context) => {
        await withdrawFromEvents(context, id);
        await context.db.deleteFrom('users').where('id', '=', id).execute();
      }),
  };
}

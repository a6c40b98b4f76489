import { sql } from 'kysely';

/** Adds "Message 1", "Message 2"… at once and already read, without a word to any socket. */
export async function fillConversation(db, { conversationId, senderId, count }) {
  await sql`
    with grown as (
      update conversations set last_seq = last_seq + ${count} where id = ${conversationId}
      returning id, last_seq
    ), inboxes as (
      update conversation_members set last_message_at = now()
      where conversation_id = ${conversationId}
    )
    insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
    select id, seq, ${senderId}, gen_random_uuid(), 'Message ' || seq, now()
    from grown, generate_series(last_seq - ${count} + 1, last_seq) as seq
  `.execute(db);
}

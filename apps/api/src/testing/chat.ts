import { randomUUID } from 'node:crypto';
import { allItems, bodyOf } from './client.ts';
import { newOwner } from './owners.ts';

export const newConversation = async (owner, other) =>
  bodyOf(await owner.post('/conversations', { userId: other.id }));

/** Sam and Priya, with a conversation that has no message yet. */
export async function newChat() {
  const sam = await newOwner();
  const priya = await newOwner({ displayName: 'Priya', dog: { name: 'Pepper' } });
  return { sam, priya, chat: await newConversation(sam, priya) };
}

/** Sends text, or any `{ imageKey, … }`, on a socket of its own. Resolves to the answering frame. */
export function trySending(sender, conversation, content) {
  const data = {
    conversationId: conversation.id,
    clientId: randomUUID(),
    ...(typeof content === 'string' ? { text: content } : content),
  };
  const socket = new WebSocket(`${process.env.TEST_SERVER_URL}/ws`, {
    headers: { authorization: `Bearer ${sender.token}` },
  });
  return new Promise((resolve, reject) => {
    socket.onopen = () => socket.send(JSON.stringify({ type: 'message.send', data }));
    socket.onerror = socket.onclose = () => reject(new Error('The socket gave no answer.'));
    socket.onmessage = (event) => {
      const frame = JSON.parse(event.data);
      if (frame.type === 'error' || frame.data.clientId === data.clientId) resolve(frame);
    };
  }).finally(() => socket.close());
}

export async function newMessage(sender, conversation, content) {
  const { type, data } = await trySending(sender, conversation, content);
  if (type !== 'message.new') throw new Error(`Expected a message, got ${JSON.stringify(data)}`);
  return data;
}

/** Starts a conversation with one message, and resolves to the conversation. */
export async function chatWith(sender, recipient, content = 'Hello!') {
  const conversation = await newConversation(sender, recipient);
  await newMessage(sender, conversation, content);
  return conversation;
}

export const messagesOf = (owner, conversation) =>
  allItems(owner, `/conversations/${conversation.id}/messages?after=0`);

export const inboxOf = (owner) => allItems(owner, '/conversations');

export const unreadOf = async (owner) => bodyOf(await owner.get('/conversations/unread')).count;

export const markRead = async (owner, { conversationId, seq }) =>
  bodyOf(await owner.put(`/conversations/${conversationId}/read`, { seq }));

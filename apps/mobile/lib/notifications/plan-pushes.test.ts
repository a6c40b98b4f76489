import '@/lib/i18n/setup';
import { planPushes } from './plan-pushes';

const notice = (title, kind = 'wag', subject = null) => ({ id: title, title, kind, subject });
const message = (title, chatId) => notice(title, 'message', { type: 'conversation', id: chatId });
const titlesOf = (notifications) => planPushes(notifications).map(({ title }) => title);

test('shows a few one by one, the newest last', () => {
  expect(titlesOf([...'DCBA'].map((title) => notice(title)))).toEqual(['A', 'B', 'C', 'D']);
});

test('a chat makes one push, with its latest message', () => {
  expect(titlesOf([message('Latest', 'chat'), message('Earlier', 'chat')])).toEqual(['Latest']);
});

test('newer news does not crowd a lost-dog alert out of a long backlog', () => {
  const backlog = [...[...'EDCBA'].map((title) => notice(title)), notice('Lost dog', 'alert')];

  expect(titlesOf(backlog)).toEqual(['While you were away', 'D', 'E', 'Lost dog']);
});

test('a summary of chats alone opens Messages', () => {
  const [summary] = planPushes([...'ABCDE'].map((chatId) => message(chatId, chatId)));

  expect(summary.data).toEqual({ type: 'inbox', segment: 'messages' });
});

test('a notification with no subject opens Activity', () => {
  expect(planPushes([notice('Removed', 'moderation')])).toMatchObject([
    { topic: { id: 'general' }, data: { type: 'inbox', segment: 'activity' } },
  ]);
});

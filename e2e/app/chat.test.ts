import { fireEvent, waitFor } from '@testing-library/react-native';
import { markRead, messagesOf, newChat, newMessage, unreadOf } from '@wagabout/api/testing/chat';
import { markSuspended, setServerTime } from '@wagabout/api/testing/controls';
import { newOwner } from '@wagabout/api/testing/owners';
import { subDays } from 'date-fns/subDays';
import { expectBubbles, expectInboxCount, inChat, openPriyasChat, send } from './support/chat';
import { isShown, shown, tap, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';
import { moveToNoon } from './support/time-zones';

test('two owners chat live', async () => {
  const { priya, chat } = await inChat();

  await send('Saturday at 10?');
  await shown(/· Sent$/);
  await newMessage(priya, chat, 'Perfect');

  await expectBubbles(['Priya: Hi!', 'You: Saturday at 10?', 'Priya: Perfect']);
});

test('an empty Inbox says how to start a chat', async () => {
  await openAppAs(await newOwner());

  await tap('Inbox');

  expect(await shown('No messages yet')).toBeOnTheScreen();
});

test('the Inbox button counts messages and activity together', async () => {
  const { sam, priya, chat } = await newChat();
  await priya.post(`/dogs/${sam.dog.id}/wag`, {});
  await openAppAs(sam);

  await newMessage(priya, chat, 'Hi!');

  await expectInboxCount('2 unread');
});

test('a message read on another phone clears the count here', async () => {
  const { sam, priya, chat } = await newChat();
  const message = await newMessage(priya, chat, 'Hi!');
  await openAppAs(sam);
  await expectInboxCount('1 unread');

  await markRead(sam, message);

  await expectInboxCount(undefined);
});

test('what arrives in the open chat is read', async () => {
  const { sam, priya, chat } = await inChat();

  await newMessage(priya, chat, 'Seen');

  await waitFor(async () => expect(await unreadOf(sam)).toBe(0));
});

test('what arrives once the chat is closed stays unread', async () => {
  const { sam, priya, chat } = await inChat();
  await waitFor(async () => expect(await unreadOf(sam)).toBe(0));
  await tap('Back');

  await newMessage(priya, chat, 'Not seen');

  await shown('Not seen');
  expect(await shown('1 unread')).toBeOnTheScreen();
});

test('each day’s messages sit under its name', async () => {
  moveToNoon();
  const { sam, priya, chat } = await newChat();
  await setServerTime(subDays(Date.now(), 1).toISOString());
  await newMessage(priya, chat, 'Hi!');
  await setServerTime(new Date().toISOString());
  await newMessage(priya, chat, 'Morning!');

  await openAppAs(sam);
  await openPriyasChat();

  expect(await shown('Yesterday')).toBeOnTheScreen();
  expect(await shown('Today')).toBeOnTheScreen();
});

test('a link in a message opens', async () => {
  const { priya, chat, phone } = await inChat();
  await newMessage(priya, chat, 'Sign up at rescue.org/walk.');

  await tap('rescue.org/walk');

  expect(phone.opened).toEqual(['https://rescue.org/walk']);
});

test('a long press copies a message', async () => {
  const { phone } = await inChat();

  await fireEvent(await shown('Priya: Hi!'), 'longPress');
  await tap('Copy');

  await shown('Copied');
  expect(phone.clipboard).toBe('Hi!');
});

test('a photo shows how far its upload has come', async () => {
  const { phone } = await inChat();
  const upload = Promise.withResolvers();
  phone.services.photos.upload.mockImplementationOnce(({ onProgress }) => {
    onProgress(0.4);
    return upload.promise;
  });

  await tapThrough('Send a photo', 'Choose from library');

  expect(await shown('Uploading 40%')).toBeOnTheScreen();
  upload.reject(new Error('Connection lost'));
});

test('a photo whose upload failed is sent by Retry', async () => {
  const { priya, chat, phone } = await inChat();
  phone.services.photos.upload.mockRejectedValueOnce(new Error('Connection lost'));

  await tapThrough('Send a photo', 'Choose from library', 'Retry');

  await shown('You: Photo');
  expect(await messagesOf(priya, chat)).toMatchObject([{}, { imageKey: expect.any(String) }]);
});

test('a photo opens full screen', async () => {
  await inChat();

  await tapThrough('Send a photo', 'Choose from library', 'You: Photo');

  expect(await shown('Photo')).toBeOnTheScreen();
});

test('a chat with a suspended owner takes no reply', async () => {
  const { priya, phone } = await inChat();

  await markSuspended(priya);
  await phone.leaveAndReturn();

  await shown('You can’t reply to this chat.');
  expect(isShown('Send')).toBe(false);
});

test('blocking from the menu takes the chat out of Inbox', async () => {
  await inChat();

  await tapThrough('More actions', 'Block Priya', 'Block');

  expect(await shown('No messages yet')).toBeOnTheScreen();
});

test('the header opens the dog’s profile', async () => {
  await inChat();

  await tap('Pepper’s owner');

  expect(await shown('Wag')).toBeOnTheScreen();
});

test('the menu starts a play date with the other owner invited', async () => {
  await inChat();

  await tapThrough('More actions', 'Invite to play date');

  await shown('Title');
  expect(await shown(/Priya/)).toBeOnTheScreen();
});

import { waitFor } from '@testing-library/react-native';
import { messagesOf, newChat, newMessage } from '@wagabout/api/testing/chat';
import { setServerTime } from '@wagabout/api/testing/controls';
import { block } from '@wagabout/api/testing/safety';
import {
  dropSocket,
  expectBubbles,
  holdCatchUp,
  inChat,
  loseReplies,
  loseSends,
  openPriyasChat,
  send,
} from './support/chat';
import { expectGone, field, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

const textsOf = async (owner, chat) => (await messagesOf(owner, chat)).map(({ text }) => text);

test('the reply to a send is lost, the phone retries, and there is one message', async () => {
  const { sam, chat, phone } = await inChat();
  const catchUp = holdCatchUp();
  loseReplies(phone);
  await send('Park at ten?');
  await waitFor(async () => expect(await textsOf(sam, chat)).toContain('Park at ten?'));
  dropSocket(phone);
  await catchUp.answered;

  await tap('Retry');

  await shown(/· Sent$/);
  catchUp.release();
  await expectBubbles(['Priya: Hi!', 'You: Park at ten?']);
  expect(await textsOf(sam, chat)).toEqual(['Hi!', 'Park at ten?']);
});

test('a send whose reply was lost turns to Sent on catching up, with no retry', async () => {
  const { sam, chat, phone } = await inChat();
  loseReplies(phone);
  await send('Park at ten?');
  await waitFor(async () => expect(await textsOf(sam, chat)).toHaveLength(2));

  dropSocket(phone);

  await shown(/· Sent$/);
  await expectBubbles(['Priya: Hi!', 'You: Park at ten?']);
});

test('a send that gets no answer becomes failed instead of spinning', async () => {
  const { phone } = await inChat();
  loseSends(phone);

  await send('Anyone there?');

  await shown('Sending…');
  await shown('Not sent');
  expect(isShown('Sending…')).toBe(false);
});

test('a phone whose clock is an hour off shows the right order', async () => {
  const { priya, chat } = await inChat();
  await setServerTime(new Date(Date.now() - 3_600_000).toISOString());

  await send('Second');
  await shown(/· Sent$/);
  await newMessage(priya, chat, 'Third');

  await expectBubbles(['Priya: Hi!', 'You: Second', 'Priya: Third']);
});

test('a first message that failed keeps its chat in the sender’s Inbox', async () => {
  const { sam } = await newChat();
  const phone = await openAppAs(sam);
  await tapThrough('Pepper', 'Message');
  await shown('Say hello to Priya');
  await expectGone('Connecting…');
  loseSends(phone);
  await send('Hello!');

  await phone.restart();
  await tap('Inbox');

  expect(await shown('Not sent: Hello!')).toBeOnTheScreen();
});

test('the app is killed with unsent text, and it is in the composer on return', async () => {
  const { phone } = await inChat();
  await type('Message', 'Bringing the fris');

  await phone.restart();
  await openPriyasChat();

  expect(await field('Message')).toHaveDisplayValue('Bringing the fris');
});

test('a sending bubble survives a restart, and waits for Retry', async () => {
  const { sam, priya, chat, phone } = await inChat();
  loseSends(phone);
  await send('On our way');

  await phone.restart();
  await tapThrough('Inbox', 'Not sent: On our way');
  await newMessage(priya, chat, 'Coming?');
  await shown('Priya: Coming?');
  expect(await textsOf(sam, chat)).toEqual(['Hi!', 'Coming?']);

  await tap('Retry');
  await shown(/· Sent$/);
  expect(await textsOf(sam, chat)).toEqual(['Hi!', 'Coming?', 'On our way']);
});

test('a failed message can be deleted', async () => {
  const { phone } = await inChat();
  loseSends(phone);
  await send('Never mind');
  dropSocket(phone);

  await tapThrough('Delete', 'Delete message');

  await expectBubbles(['Priya: Hi!']);
});

test('with no connection, Send leaves the text in the composer', async () => {
  const { phone } = await inChat();
  await phone.setOnline(false);

  await send('See you there');

  await shown("You're offline — try again");
  expect(await field('Message')).toHaveDisplayValue('See you there');
});

test('text that the server refuses returns to the composer', async () => {
  const { sam, priya } = await inChat();
  await block(priya, sam);

  await send('Still on for ten?');

  await expectGone('Priya: Hi!');
  await shown('This owner isn’t available.');
  expect(await field('Message')).toHaveDisplayValue('Still on for ten?');
});

test('an open chat reads "Deleted user" once a send finds the account gone', async () => {
  const { priya } = await inChat();
  await priya.delete('/me');

  await send('Still on for ten?');

  expect(await shown('Deleted user')).toBeOnTheScreen();
});

test('text over the limit stays in the composer, with the reason', async () => {
  await inChat();

  await send('a'.repeat(2001));

  await shown('Use 2000 characters or fewer.');
  expect(await field('Message')).toHaveDisplayValue('a'.repeat(2001));
});

test('"You’re offline" leaves the composer once the phone has reconnected', async () => {
  const { phone } = await inChat();
  await phone.setOnline(false);
  await send('See you there');
  await shown("You're offline — try again");

  await phone.setOnline(true);

  await expectGone("You're offline — try again");
  expect(await field('Message')).toHaveDisplayValue('See you there');
});

test('with a network but no server, Send does not blame the network', async () => {
  const { phone } = await inChat();
  phone.services.openSocket = () => ({ close() {} });
  dropSocket(phone);
  await shown('Connecting…');

  await send('See you there');

  expect(await shown(/^Wagabout can’t be reached/)).toBeOnTheScreen();
});

test('Inbox stops saying "Not sent" of a message that did arrive', async () => {
  const { sam, chat, phone } = await inChat();
  loseReplies(phone);
  await send('Park at ten?');
  await waitFor(async () => expect(await textsOf(sam, chat)).toHaveLength(2));
  await tap('Back');

  dropSocket(phone);

  expect(await shown('You: Park at ten?')).toBeOnTheScreen();
});

test('a photo whose upload the server no longer has is uploaded afresh by Retry', async () => {
  const { phone } = await inChat();
  const lapsed = { status: 201, body: JSON.stringify({ key: crypto.randomUUID() }) };
  phone.services.photos.upload.mockResolvedValueOnce(lapsed);

  await tapThrough('Send a photo', 'Choose from library', 'Retry');

  expect(await shown('You: Photo')).toBeOnTheScreen();
});

import { waitFor } from '@testing-library/react-native';
import { messagesOf, newChat, newMessage } from '@wagabout/api/testing/chat';
import { setServerTime } from '@wagabout/api/testing/controls';
import { block } from '@wagabout/api/testing/safety';
import {
  dropSocket,
  expectBubbles,
  inChat,
  loseReplies,
  loseSends,
  openPriyasChat,
  send,
} from './support/chat';
import { expectGone, field, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

const textsOf = async (owner, chat) => (await messagesOf(owner, chat)).map(({ text }) => text);

const realFetch = globalThis.fetch;
afterEach(() => void (globalThis.fetch = realFetch));

/** The server answers each catch-up at once, and the phone hears it only after `release`. */
function holdCatchUp() {
  const [answered, released] = [Promise.withResolvers(), Promise.withResolvers()];
  globalThis.fetch = async (url, options) => {
    const response = await realFetch(url, options);
    if (/after=[1-9]/.test(url)) {
      answered.resolve();
      await released.promise;
    }
    return response;
  };
  return { answered: answered.promise, release: released.resolve };
}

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

test('a message that arrives during catch-up appears once', async () => {
  const { priya, chat, phone } = await inChat();
  await phone.setOnline(false);
  await newMessage(priya, chat, 'Missed');
  const catchUp = holdCatchUp();
  await phone.setOnline(true);
  await catchUp.answered;
  await expectGone('Connecting…');

  await newMessage(priya, chat, 'During');
  await shown('Priya: During');
  catchUp.release();

  await expectBubbles(['Priya: Hi!', 'Priya: Missed', 'Priya: During']);
});

test('a live message does not hide those missed while the chat was closed', async () => {
  const { priya, chat, phone } = await inChat();
  await tap('Back');
  await phone.setOnline(false);
  await newMessage(priya, chat, 'Missed');
  await phone.setOnline(true);
  await phone.untilConnected();
  await newMessage(priya, chat, 'Live');

  await tap('Live');

  await expectBubbles(['Priya: Hi!', 'Priya: Missed', 'Priya: Live']);
});

test('a catch-up that failed is tried again when the next message arrives', async () => {
  const { priya, chat, phone } = await inChat();
  await phone.setOnline(false);
  await newMessage(priya, chat, 'Missed');
  globalThis.fetch = () => Promise.reject(new Error('Connection lost'));
  await phone.setOnline(true);
  await shown(/^Couldn’t refresh/);
  globalThis.fetch = realFetch;

  await newMessage(priya, chat, 'Live');

  await expectBubbles(['Priya: Hi!', 'Priya: Missed', 'Priya: Live']);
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

  await shown('This owner isn’t available.');
  expect(await field('Message')).toHaveDisplayValue('Still on for ten?');
});

test('text over the limit stays in the composer, with the reason', async () => {
  await inChat();

  await send('a'.repeat(2001));

  await shown('Use 2000 characters or fewer.');
  expect(await field('Message')).toHaveDisplayValue('a'.repeat(2001));
});

test('recent history shows after a cold start with no network', async () => {
  const { phone } = await inChat();
  await waitFor(() => expect(phone.stored.get('offline-copy')).toContain(':id/messages'));

  await phone.setOnline(false);
  await phone.restart();
  await openPriyasChat();

  await expectBubbles(['Priya: Hi!']);
  expect(await shown(/^You’re offline\. Last updated/)).toBeOnTheScreen();
});

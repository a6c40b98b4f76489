import { newChat, newMessage } from '@wagabout/api/testing/chat';
import { expectBubbles, holdCatchUp, inChat, openPriyasChat } from './support/chat';
import { expectGone, shown, tap } from './support/gestures';
import { interceptRequests, loseConnection, restoreNetwork } from './support/network';
import { openAppAs } from './support/phone';
import { expectStored } from './support/storage';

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
  interceptRequests(loseConnection);
  await phone.setOnline(true);
  await shown(/^Couldn’t refresh/);
  restoreNetwork();

  await newMessage(priya, chat, 'Live');

  await expectBubbles(['Priya: Hi!', 'Priya: Missed', 'Priya: Live']);
});

test('recent history shows after a cold start with no network', async () => {
  const { phone } = await inChat();
  await expectStored(phone, ':id/messages');

  await phone.setOnline(false);
  await phone.restart();
  await openPriyasChat();

  await expectBubbles(['Priya: Hi!']);
  expect(await shown(/^You’re offline\. Last updated/)).toBeOnTheScreen();
});

test('a chat that was never opened can be read offline, once a message has arrived live', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Hi!');
  const phone = await openAppAs(sam);
  await phone.untilConnected();
  await newMessage(priya, chat, 'North gate');
  await expectStored(phone, /"Hi!"[^\]]*"North gate"/);

  await phone.setOnline(false);
  await openPriyasChat();

  await expectBubbles(['Priya: Hi!', 'Priya: North gate']);
});

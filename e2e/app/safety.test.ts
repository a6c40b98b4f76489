import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { block, newFlag } from '@wagabout/api/testing/safety';
import { RATE_LIMITS } from '@wagabout/contract';
import { inChat } from './support/chat';
import { field, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

async function openProfileMenu() {
  const [sam, priya] = [await newOwner(), await neighbor(3, 'Pepper')];
  await openAppAs(sam);
  await tapThrough(/^Pepper/, 'More actions');
  return { sam, priya };
}

test('blocking from a profile leaves it, and the dog is gone from Nearby', async () => {
  await openProfileMenu();

  await tapThrough('Block Priya', 'Block');

  expect(await shown('No dogs near you yet — invite a friend.')).toBeOnTheScreen();
});

test('unblocking brings the owner’s dog back to Nearby', async () => {
  const sam = await newOwner();
  await block(sam, await neighbor(3, 'Pepper'));
  await openAppAs(sam);
  await tapThrough('More', 'Blocked owners', 'Unblock');
  await shown('Unblock Priya?');

  await tap('Unblock');

  await shown('You haven’t blocked anyone');
  await tapThrough('Back', 'Nearby');
  expect(await shown(/^Pepper/)).toBeOnTheScreen();
});

test('a flag carries its reason and note', async () => {
  const { sam, priya } = await openProfileMenu();
  await tapThrough('Report', 'Spam or a scam');
  await type('Details', 'Sells puppies.');

  await tap('Send report');

  await shown('Thanks. Our team will take a look.');
  const openFlag = await newFlag(sam, 'dog', priya.dog, { reason: 'Spam or a scam' });
  expect(openFlag.reason).toBe('Spam or a scam\nSells puppies.');
});

test('"Something else" needs a note', async () => {
  await openProfileMenu();

  await tapThrough('Report', 'Something else', 'Send report');

  expect(await shown('Tell us what’s wrong.')).toBeOnTheScreen();
});

test('a flag from a chat says that its messages go along', async () => {
  await inChat();

  await tapThrough('More actions', 'Report');

  expect(await shown(/^The last 20 messages of your chat/)).toBeOnTheScreen();
});

test('past a rate limit, the form says when to try again and keeps the note', async () => {
  const { sam, priya } = await openProfileMenu();
  for (let n = 0; n < RATE_LIMITS.flags.count; n++) await newFlag(sam, 'user', priya);
  await tapThrough('Report', 'Spam or a scam');
  await type('Details', 'Sells puppies.');

  await tap('Send report');

  await shown(/Try again in \d+ (minutes|hour)/);
  expect(await field('Details')).toHaveDisplayValue('Sells puppies.');
});

import { waitFor } from '@testing-library/react-native';
import { newPrivateEvent } from '@wagabout/api/testing/events';
import { activityOf } from '@wagabout/api/testing/notifications';
import { newOwner } from '@wagabout/api/testing/owners';
import { wag } from '@wagabout/api/testing/wags';
import { expectInboxCount } from './support/chat';
import { expectGone, shown, tap, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';

async function waggedAt() {
  const sam = await newOwner();
  const priya = await newOwner({ displayName: 'Priya', dog: { name: 'Pepper' } });
  await wag(priya, sam);
  return { sam, priya };
}

test('looking at Activity clears the count on Inbox', async () => {
  await openAppAs((await waggedAt()).sam);
  await expectInboxCount('1 unread');

  await tapThrough('Inbox', 'Activity');
  await shown('Pepper wagged at Biscuit');
  await tap('Back');

  await expectInboxCount(undefined);
});

test('Activity read on another phone clears the count here', async () => {
  const { sam } = await waggedAt();
  const phone = await openAppAs(sam);
  await waitFor(() => expect(phone.push.tray).toHaveLength(1));
  await expectInboxCount('1 unread');

  await sam.post('/notifications/read', { through: new Date().toISOString() });

  await expectInboxCount(undefined);
});

test('Wag back makes the wag mutual', async () => {
  const { sam, priya } = await waggedAt();
  await openAppAs(sam);
  await tapThrough('Inbox', 'Activity');
  await shown('Pepper wagged at Biscuit');

  await tap('Wag back');

  await waitFor(async () =>
    expect(await activityOf(priya)).toMatchObject([{ kind: 'mutual_wag' }]),
  );
});

test('a mutual wag leads straight into chat', async () => {
  const { sam, priya } = await waggedAt();
  await wag(sam, priya);
  await openAppAs(sam);
  await tapThrough('Inbox', 'Activity');
  await shown('Pepper wagged at Biscuit');
  await expectGone('Wag back');

  await tap('Say hello');

  expect(await shown('Say hello to Priya')).toBeOnTheScreen();
});

test('an invitation that arrives while Activity is open appears, and opens its event', async () => {
  const sam = await newOwner();
  await openAppAs(sam);
  await tapThrough('Inbox', 'Activity');
  await shown('Nothing here yet');

  await newPrivateEvent(await newOwner(), [sam], { description: 'Bring a ball.' });
  await tap(/Saturday zoomies/);

  expect(await shown('Bring a ball.')).toBeOnTheScreen();
});

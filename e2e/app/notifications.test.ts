import { waitFor } from '@testing-library/react-native';
import { unshownOf } from '@wagabout/api/testing/notifications';
import { newOwner, signIn } from '@wagabout/api/testing/owners';
import { wag } from '@wagabout/api/testing/wags';
import { catchUpInBackground } from '@/lib/notifications/background';
import { shown, tapThrough } from './support/gestures';
import { newPhone, openAppAs } from './support/phone';

const allAcknowledged = (owner) => waitFor(async () => expect(await unshownOf(owner)).toEqual([]));

async function wagFrom(name, owner) {
  const other = await newOwner({ displayName: 'Priya', dog: { name } });
  await wag(other, owner);
  return other;
}

test('a wag shows as a system notification while the app is open', async () => {
  const owner = await newOwner();
  const phone = await openAppAs(owner);
  await shown('More');

  await wagFrom('Mochi', owner);

  await allAcknowledged(owner);
  expect(phone.push.history).toMatchObject([
    { title: expect.stringContaining('Mochi'), topic: { id: 'wags' } },
  ]);
});

test('the phone registers its installation with the server', async () => {
  const owner = await newOwner();

  await openAppAs(owner);

  await waitFor(async () => expect((await owner.get('/me')).body.pushId).toBe('fake-installation'));
});

test('a long backlog arrives as three notifications and a count of the rest', async () => {
  const owner = await newOwner();
  for (const name of 'ABCDEFGH') await wagFrom(name, owner);

  const phone = await openAppAs(owner);

  await allAcknowledged(owner);
  expect(phone.push.history).toHaveLength(4);
  expect(phone.push.history[0].body).toBe('5 more updates are in your Inbox.');
});

test('the background task shows what arrived while the app was closed', async () => {
  const owner = await newOwner();
  const phone = newPhone({ token: owner.token });
  await wagFrom('Mochi', owner);

  await catchUpInBackground(phone.services);

  expect(phone.push.tray).toHaveLength(1);
  expect(await unshownOf(owner)).toEqual([]);
});

test('a notification whose acknowledgement was lost is not shown again', async () => {
  const owner = await newOwner();
  const phone = newPhone({ token: owner.token });
  await wagFrom('Mochi', owner);
  const realFetch = fetch;
  const network = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      url.endsWith('/shown') ? Promise.reject(new Error('lost')) : realFetch(url, init),
    );
  await expect(catchUpInBackground(phone.services)).rejects.toThrow();
  network.mockRestore();

  await phone.launch();

  await allAcknowledged(owner);
  expect(phone.push.history).toHaveLength(1);
});

test('signing out takes notifications away, and no more come', async () => {
  const owner = await newOwner();
  await wagFrom('Mochi', owner);
  const phone = await openAppAs(owner);
  await allAcknowledged(owner);

  await tapThrough('More', 'Sign out');
  await shown('Sign out of Wagabout?');
  await tapThrough('Sign out');
  await waitFor(() => expect(phone.token).toBeNull());
  await wagFrom('Juno', owner);
  await catchUpInBackground(phone.services);

  expect(phone.push.tray).toEqual([]);
  expect(await unshownOf(await signIn(owner.subject))).toHaveLength(1);
});

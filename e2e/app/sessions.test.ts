import { act, waitFor } from '@testing-library/react-native';
import { markSuspended } from '@wagabout/api/testing/controls';
import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { signOut } from './support/account';
import { field, isShown, setSwitch, shown, tap, tapThrough, type } from './support/gestures';
import { interceptRequests, neverAnswer } from './support/network';
import { SIGN_IN, signInOnNewPhone } from './support/onboarding';
import { newPhone, openAppAs } from './support/phone';
import { expectStored, storedOn } from './support/storage';

afterEach(() => jest.useRealTimers());

test('canceling at the provider is no error', async () => {
  await signInOnNewPhone({ subject: null });

  await waitFor(async () => expect(await shown(SIGN_IN)).not.toBeBusy());
  expect(isShown('Try again')).toBe(false);
});

test('a sign-in that fails can be tried again', async () => {
  const phone = await signInOnNewPhone({ subject: '' });
  await shown('We couldn’t sign you in.');

  phone.subject = 'alex';
  await tap('Try again');

  expect(await shown('About you')).toBeOnTheScreen();
});

test('a slow server gets a spinner for 15 seconds, then "Try again"', async () => {
  await newPhone().launch();
  const button = await shown(SIGN_IN);
  interceptRequests(neverAnswer);
  jest.useFakeTimers();

  await tap(SIGN_IN);
  await act(() => jest.advanceTimersByTimeAsync(14_900));
  expect(button).toBeBusy();

  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(isShown('Try again')).toBe(true);
});

test('a restart shows what was cached before the network answers', async () => {
  await neighbor(1, 'Pepper');
  const phone = await openAppAs(await newOwner());
  await expectStored(phone, 'Pepper');
  interceptRequests(neverAnswer);

  await phone.restart();

  expect(await shown(/Pepper/)).toBeOnTheScreen();
});

test('a 401 forgets the token and returns to Sign-in', async () => {
  const phone = await newPhone({ token: 'ended-long-ago' }).launch();

  expect(await shown(SIGN_IN)).toBeOnTheScreen();
  expect(phone.token).toBeNull();
});

test('the next account on a phone sees nothing of the last', async () => {
  const [sam, priya] = [
    await newOwner({ dog: { name: 'Biscuit' } }),
    await neighbor(200, 'Pepper'),
  ];
  const phone = await openAppAs(sam);
  await tap('More');
  await expectStored(phone, 'Biscuit');
  await signOut();
  await shown(SIGN_IN);

  Object.assign(phone, { subject: priya.subject, position: null });
  await tapThrough(SIGN_IN, 'More');
  await expectStored(phone, 'Pepper');

  expect(isShown(/Biscuit/)).toBe(false);
  expect(storedOn(phone)).not.toContain('Biscuit');
});

const expectRevoked = (owner) =>
  waitFor(async () => expect((await owner.get('/me')).status).toBe(401));

test('signing out ends the session on the server', async () => {
  const owner = await newOwner();
  await openAppAs(owner);

  await tap('More');
  await signOut();

  await expectRevoked(owner);
});

test('a sign-out made offline reaches the server later, even after a restart', async () => {
  const owner = await newOwner();
  const phone = await openAppAs(owner, { isOnline: false });
  await signOut();
  await shown(SIGN_IN);

  await phone.restart();
  await phone.setOnline(true);

  await expectRevoked(owner);
  await waitFor(() => expect(phone.oldToken).toBeNull());
});

test('the next account on a phone gets none of the last one’s drafts', async () => {
  const phone = await signInOnNewPhone();
  await type('Display name', 'Alex');
  await tap('More actions');
  await signOut();

  phone.subject = 'priya';
  await tap(SIGN_IN);

  expect(await field('Display name')).toHaveDisplayValue('');
  expect(storedOn(phone)).not.toContain('Alex');
});

test('signing out removes the photos and the shared files', async () => {
  const { services } = await openAppAs(await newOwner());

  await tap('More');
  await signOut();

  await shown(SIGN_IN);
  expect(services.photos.clearCache).toHaveBeenCalled();
  expect(services.sharing.clearCache).toHaveBeenCalled();
});

test('an owner whose account cannot load can still sign out', async () => {
  await openAppAs(await newOwner(), { isOnline: false });

  await signOut();

  expect(await shown(SIGN_IN)).toBeOnTheScreen();
});

test('an owner suspended while in the app is told why at their next call', async () => {
  const owner = await newOwner();
  await openAppAs(owner);
  await tapThrough('More', 'Settings');

  await markSuspended(owner, 'Selling puppies');
  await setSwitch('New offers', true);

  expect(await shown('Selling puppies')).toBeOnTheScreen();
});

test('a suspended owner keeps Support and Delete account', async () => {
  const owner = await newOwner();
  await markSuspended(owner);
  await openAppAs(owner);

  await tapThrough('Contact Support', 'Back', 'Delete account', 'Delete');

  await shown(SIGN_IN);
  expect((await owner.get('/me')).status).toBe(401);
});

test('an owner whose suspension is lifted is Home when they come back', async () => {
  const owner = await newOwner();
  await markSuspended(owner);
  const phone = await openAppAs(owner);
  await tap('Contact Support');

  await markSuspended(owner, null);
  await phone.leaveAndReturn();

  expect(await shown('Nearby')).toBeOnTheScreen();
});

import { waitFor } from '@testing-library/react-native';
import { newOwner } from '@wagabout/api/testing/owners';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { expectAccount } from './support/account';
import { setSwitch, shown, tap, tapThrough, type } from './support/gestures';
import { interceptRequests } from './support/network';
import { openAppAs } from './support/phone';

async function openSettings(fields) {
  const owner = await newOwner();
  const phone = await openAppAs(owner, fields);
  await tapThrough('More', 'Settings');
  return { owner, phone };
}

/** Holds the next save on its way to the server, and counts the saves that were answered. */
function holdNextSave() {
  const saves = { answered: 0 };
  const holds = [new Promise((resolve) => (saves.release = resolve))];
  interceptRequests(async ({ method, send }) => {
    if (method !== 'PATCH') return send();
    await holds.pop();
    return send().finally(() => saves.answered++);
  });
  return saves;
}

test('a toggle moves before the server answers, and is saved', async () => {
  const { owner } = await openSettings();
  const saves = holdNextSave();

  await setSwitch('New offers', true);
  expect(await shown('New offers')).toBeChecked();

  saves.release();
  await expectAccount(owner, { notifyPrefs: { offers: true } });
});

test('the second of two quick taps wins, though the first is slow', async () => {
  const { owner } = await openSettings();
  const saves = holdNextSave();

  await setSwitch('Wags', false);
  await setSwitch('Wags', true);
  saves.release();

  await waitFor(() => expect(saves.answered).toBe(2));
  await expectAccount(owner, { notifyPrefs: { wags: true } });
  expect(await shown('Wags')).toBeChecked();
});

test('a toggle tapped offline goes back, and is not sent once the network returns', async () => {
  const { owner, phone } = await openSettings();
  await phone.setOnline(false);

  await setSwitch('Wags', false);
  await shown("You're offline — try again");
  expect(await shown('Wags')).toBeChecked();

  await phone.setOnline(true);
  await setSwitch('New offers', true);
  await expectAccount(owner, { notifyPrefs: { wags: true, offers: true } });
});

test('the toggles come with a warning when the phone allows no notifications', async () => {
  await openSettings({ notificationPermission: 'denied' });

  expect(await shown(/^Notifications are off/)).toBeOnTheScreen();
});

test('changing the name while out leaves the home where it is', async () => {
  const { owner } = await openSettings({ position: kmNorth(8) });

  await tap('Profile');
  await type('Display name', 'Samantha');
  await tap('Save');

  expect(await shown('Samantha')).toBeOnTheScreen();
  await expectAccount(owner, { displayName: 'Samantha', homePoint: AUSTIN });
});

test('choosing another city moves the home there', async () => {
  const { owner } = await openSettings();

  await tap('Profile');
  await type('City or ZIP code', 'Portl');
  await tapThrough('Portland, OR', 'Save');

  await expectAccount(owner, { homeCity: 'Portland, OR', timeZone: 'America/Los_Angeles' });
});

test('the privacy policy opens in the browser', async () => {
  const { phone } = await openSettings();

  await tap('Privacy Policy');

  expect(phone.opened).toEqual([`${process.env.TEST_SERVER_URL}/privacy`]);
});

test('deleting the account while offline says so, and does not happen later', async () => {
  const { owner, phone } = await openSettings();
  await phone.setOnline(false);

  await tapThrough('Delete account', 'Delete');

  expect(await shown("You're offline — try again")).toBeOnTheScreen();

  await phone.setOnline(true);
  await setSwitch('New offers', true);
  await expectAccount(owner, { notifyPrefs: { offers: true } });
});

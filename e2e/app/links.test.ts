import { screen } from '@testing-library/react-native';
import {
  eventTitles,
  newEvent,
  newInviteCode,
  newPrivateEvent,
} from '@wagabout/api/testing/events';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { shown, tap } from './support/gestures';
import { SIGN_IN, fillInDog, fillInProfile } from './support/onboarding';
import { newPhone, openAppAs } from './support/phone';
import { expectStored } from './support/storage';

const DESCRIPTION = 'Bring a ball.';

async function newInvite() {
  const host = await newOwner();
  const event = await newPrivateEvent(host, [], { description: DESCRIPTION });
  return { host, event, link: `wagabout://i/${await newInviteCode(host, event)}` };
}

async function newEventLink() {
  const event = await newEvent(await newOwner(), { description: DESCRIPTION });
  return `wagabout://e/${event.id}`;
}

test('a link that launches the app opens its event', async () => {
  await openAppAs(await newOwner(), { launchLink: await newEventLink() });

  expect(await shown(DESCRIPTION)).toBeOnTheScreen();
});

test('a web link opens its place while the app is running', async () => {
  const place = await newPlace(await newOwner(), { policy: 'Leashes off inside.' });
  const phone = await openAppAs(await newOwner());
  await shown('More');

  await phone.openLink(`${phone.services.serverUrl}/p/${place.id}`);

  expect(await shown('Leashes off inside.')).toBeOnTheScreen();
});

test('an invite link makes the owner a guest and opens the private event', async () => {
  const guest = await newOwner();

  await openAppAs(guest, { launchLink: (await newInvite()).link });

  await shown(DESCRIPTION);
  expect(await eventTitles(guest, '/events?view=mine')).toEqual(['Saturday zoomies']);
});

test('an invite link outlasts sign-in, onboarding and the app being killed in each', async () => {
  const phone = await newPhone({ launchLink: (await newInvite()).link }).launch();
  await shown(SIGN_IN);
  phone.launchLink = null;

  await phone.restart();
  await tap(SIGN_IN);
  await fillInProfile();
  await tap('Next: add your dog');
  await shown('Meet dogs nearby');
  await phone.restart();
  await fillInDog();
  await tap('Meet dogs nearby');

  expect(await shown(DESCRIPTION)).toBeOnTheScreen();
});

test('a link that has been followed is not kept for the next start', async () => {
  const phone = await openAppAs(await newOwner(), { launchLink: (await newInvite()).link });

  await shown(DESCRIPTION);

  expect([...phone.stored.values()]).not.toContain(phone.launchLink);
});

test.each([
  ['an invite link', async () => (await newInvite()).link],
  ['an event’s link', newEventLink],
])('%s outlasts a session that turns out to have ended', async (_name, newLink) => {
  const guest = await newOwner();
  const phone = await openAppAs(guest);
  await expectStored(phone, guest.id);
  await screen.unmount();
  await guest.delete('/auth/session');
  phone.launchLink = await newLink();
  await phone.launch();

  await tap(SIGN_IN);

  expect(await shown(DESCRIPTION)).toBeOnTheScreen();
});

test('a revoked invite link says so', async () => {
  const { host, event, link } = await newInvite();
  await host.delete(`/events/${event.id}/invite-link`);

  await openAppAs(await newOwner(), { launchLink: link });

  expect(await shown(/invite link/)).toBeOnTheScreen();
});

test('an invite link opened offline can be tried again', async () => {
  const { link } = await newInvite();
  const phone = await openAppAs(await newOwner());
  await tap('More');
  await phone.setOnline(false);
  await phone.openLink(link);
  await shown('Couldn’t open this');

  await phone.setOnline(true);
  await tap('Try again');

  expect(await shown(DESCRIPTION)).toBeOnTheScreen();
});

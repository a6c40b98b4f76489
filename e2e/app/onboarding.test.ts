import { clientFor } from '@wagabout/api/testing/client';
import { giveRole } from '@wagabout/api/testing/controls';
import { signIn } from '@wagabout/api/testing/owners';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { distanceKm } from '@wagabout/contract';
import { signOut } from './support/account';
import { expectGone, field, shown, tap, type } from './support/gestures';
import { SIGN_IN, fillInDog, fillInProfile, signInOnNewPhone } from './support/onboarding';

const NEXT = 'Next: add your dog';
const LOCATION_OFF = 'Location is off, so distances start from your home city';

async function saveProfile() {
  await fillInProfile();
  await tap(NEXT);
  await shown('Add your dog');
}

test.each([
  [24, 24],
  [26, 0],
])('an owner %d km from their city’s center gets a home %d km from it', async (km, homeKm) => {
  const phone = await signInOnNewPhone({ position: kmNorth(km) });
  await tap('Allow');

  await saveProfile();

  const { homePoint } = (await clientFor(phone.token).get('/me')).body;
  expect(distanceKm(homePoint, AUSTIN)).toBeCloseTo(homeKm, 1);
});

test('going on without tapping Allow still asks for location', async () => {
  const phone = await signInOnNewPhone({ position: kmNorth(5) });

  await saveProfile();

  expect((await clientFor(phone.token).get('/me')).body.homePoint).toEqual(kmNorth(5));
});

test('an owner who denies location goes on from their city, under a banner', async () => {
  await signInOnNewPhone({ locationAnswer: 'denied' });
  await tap('Allow');
  await shown(LOCATION_OFF);

  await saveProfile();
  await fillInDog();
  await tap('Meet dogs nearby');

  expect(await shown('Showing your approximate location')).toBeOnTheScreen();
});

test('typing over a chosen city asks for a new choice', async () => {
  await signInOnNewPhone();
  await fillInProfile();

  await type('City or ZIP code', 'Portl');
  await tap(NEXT);

  expect(await shown('Type your city, then choose it from the list.')).toBeOnTheScreen();
  expect(await shown('Portland, OR')).toBeOnTheScreen();
});

test('the warning about marked fields goes once they are put right', async () => {
  await signInOnNewPhone();
  await tap(NEXT);
  await shown('Check the fields marked in red.');

  await fillInProfile();

  await expectGone('Check the fields marked in red.');
});

test('a city that nothing matches says what to try', async () => {
  await signInOnNewPhone();

  await type('City or ZIP code', 'Qqqqzz');

  expect(await shown(/^No US city matches/)).toBeOnTheScreen();
});

test('going on while offline says so and keeps what was typed', async () => {
  const phone = await signInOnNewPhone();
  await fillInProfile();

  await phone.setOnline(false);
  await tap(NEXT);

  expect(await shown("You're offline — try again")).toBeOnTheScreen();
  expect(await field('Display name')).toHaveDisplayValue('Alex');
});

test('quitting in the first step keeps what was typed there', async () => {
  const phone = await signInOnNewPhone();
  await fillInProfile();

  await phone.restart();
  await tap(NEXT);

  expect(await shown('Add your dog')).toBeOnTheScreen();
});

test('quitting halfway through the dog resumes there', async () => {
  const phone = await signInOnNewPhone();
  await saveProfile();
  await type('Name', 'Pepper');

  await phone.restart();

  expect(await field('Name')).toHaveDisplayValue('Pepper');
});

test('a partner reaches Home without a dog', async () => {
  const dana = await signIn();
  await giveRole(dana, 'partner', 'Hill Country Rescue');
  await signInOnNewPhone({ subject: dana.subject });

  await fillInProfile();
  await tap('Meet dogs nearby');

  expect(await shown('Nearby')).toBeOnTheScreen();
});

test('an owner can sign out before finishing', async () => {
  await signInOnNewPhone();

  await tap('More actions');
  await signOut();

  expect(await shown(SIGN_IN)).toBeOnTheScreen();
});

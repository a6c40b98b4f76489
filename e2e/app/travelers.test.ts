import { allItems, clientFor } from '@wagabout/api/testing/client';
import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { shown, tap } from './support/gestures';
import { fillInDog, fillInProfile, signInOnNewPhone } from './support/onboarding';
import { newPhone, openAppAs } from './support/phone';
import { expectStored } from './support/storage';

/** Pepper lives at home and Juno far away, where the phone finds itself once `arrive` is called. */
async function setOut(phone) {
  await neighbor(3, 'Pepper');
  await neighbor(600, 'Juno');
  const fix = Promise.withResolvers();
  phone.services.location.getPosition = () => fix.promise;
  return { arrive: () => fix.resolve(kmNorth(601)) };
}

async function todaysMatches(phone) {
  await shown('Today’s matches');
  return allItems(clientFor(phone.token), '/matches/today');
}

test('a traveler whose fix is slow gets matches where they are now', async () => {
  const phone = newPhone({ token: (await newOwner()).token });
  const { arrive } = await setOut(phone);
  await phone.launch();
  await shown('Pepper');

  arrive();

  expect(await todaysMatches(phone)).toMatchObject([{ name: 'Juno' }]);
});

test('a traveler who is back online before their next fix gets matches where they are now', async () => {
  const phone = await openAppAs(await newOwner());
  await shown('No dogs near you yet — invite a friend.');
  await expectStored(phone, '/matches/today');
  await phone.setOnline(false);
  const { arrive } = await setOut(phone);
  await phone.leaveAndReturn();
  await phone.setOnline(true);
  await shown('Pepper');

  arrive();

  expect(await todaysMatches(phone)).toMatchObject([{ name: 'Juno' }]);
});

test('an owner who travels between the steps of Onboarding gets matches where they are now', async () => {
  const phone = await signInOnNewPhone({ position: AUSTIN });
  await fillInProfile();
  await tap('Next: add your dog');
  await shown('Add your dog');
  const { arrive } = await setOut(phone);
  await fillInDog();
  await tap('Meet dogs nearby');
  await shown('3 km');

  arrive();

  expect(await todaysMatches(phone)).toMatchObject([{ name: 'Juno' }]);
});

import { chatWith } from '@wagabout/api/testing/chat';
import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { isShown, shown, tap, tapThrough } from '../support/gestures';
import { SIGN_IN, fillInDog, fillInProfile, signInOnNewPhone } from '../support/onboarding';
import { openAppAs } from '../support/phone';

const NO_DOGS = 'No dogs near you yet — invite a friend.';

test('check 1: a new user cannot reach Home without a dog, then sees an empty Nearby', async () => {
  await signInOnNewPhone();
  await fillInProfile();
  await tapThrough('Next: add your dog', 'Meet dogs nearby');
  await shown('Enter your dog’s name.');
  expect(isShown('Nearby')).toBe(false);

  await fillInDog();
  await tap('Meet dogs nearby');

  expect(await shown(NO_DOGS)).toBeOnTheScreen();
});

test('check 12: a deleted account reads "Deleted user" in chat and its dogs leave Nearby', async () => {
  const [sam, priya] = [await newOwner(), await neighbor(3, 'Pepper')];
  await chatWith(priya, sam, 'See you at the park');
  const phone = await openAppAs(priya);
  await tapThrough('More', 'Settings', 'Delete account', 'Delete');

  phone.subject = sam.subject;
  await tap(SIGN_IN);

  expect(await shown(NO_DOGS)).toBeOnTheScreen();
  await tapThrough(/^Inbox/, 'See you at the park');
  expect(await shown('Deleted user')).toBeOnTheScreen();
});

import { neighbor } from '@wagabout/api/testing/nearby';
import { newDog, newOwner } from '@wagabout/api/testing/owners';
import { wag } from '@wagabout/api/testing/wags';
import { field, isShown, shown, tap, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';

async function openPepperAs(owner, pepper) {
  await neighbor(3, 'Pepper', pepper);
  const phone = await openAppAs(owner);
  await tap('Pepper');
  return phone;
}

test('a profile shows the dog, its owner and its distance', async () => {
  await openPepperAs(await newOwner(), { breed: 'Border Collie', sex: 'female', size: 'medium' });

  for (const words of [
    'Border Collie · Female',
    'Medium',
    'High energy',
    'Priya',
    '3 km',
    'Today’s match',
  ]) {
    expect(await shown(words)).toBeOnTheScreen();
  }
});

test('a wag is confirmed in words and by touch', async () => {
  const phone = await openPepperAs(await newOwner());

  await tap('Wag');

  expect(await shown('Biscuit wagged at Pepper')).toBeOnTheScreen();
  expect(phone.services.haptics.success).toHaveBeenCalledTimes(1);
});

test('an owner of two dogs picks the one that wags', async () => {
  const sam = await newOwner();
  await newDog(sam, { name: 'Waffles' });
  await openPepperAs(sam);

  await tapThrough('Wag', 'Waffles');

  expect(await shown('Waffles wagged at Pepper')).toBeOnTheScreen();
});

test('an owner with no dog is taken to add one', async () => {
  const sam = await newOwner();
  await sam.delete(`/dogs/${sam.dog.id}`);
  await openPepperAs(sam);

  await tapThrough('Wag', 'Add your dog');

  expect(await field('Name')).toBeOnTheScreen();
});

test('an owner whose dog is hidden is asked to show it', async () => {
  await openPepperAs(await newOwner({ dog: { visible: false } }));

  await tap('Wag');

  expect(await shown('Show your dog to wag')).toBeOnTheScreen();
});

test('wagging back leads straight into chat', async () => {
  const sam = await newOwner();
  await wag(await neighbor(3, 'Pepper'), sam);
  await openAppAs(sam);

  await tapThrough('Pepper', 'Wag back', 'Say hello');

  expect(await field('Message')).toBeOnTheScreen();
});

test('a play date starts out named for both dogs', async () => {
  await openPepperAs(await newOwner());

  await tap('Invite to play date');

  expect(await field('Title')).toHaveDisplayValue(/^Biscuit and Pepper/);
});

test('a dog hidden since the list loaded is no longer shown', async () => {
  const priya = await neighbor(3, 'Pepper', { bio: 'Herds picnics.' });
  await openAppAs(await newOwner());
  await shown('Golden Retriever');
  await priya.patch(`/dogs/${priya.dog.id}`, { visible: false });

  await tap('Pepper');

  await shown('This dog isn’t on Wagabout anymore.');
  expect(isShown('Herds picnics.')).toBe(false);
  await tap('Back');
  expect(await shown('No dogs near you yet — invite a friend.')).toBeOnTheScreen();
});

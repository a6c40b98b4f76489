import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { wag } from '@wagabout/api/testing/wags';
import { expectGone, isShown, shown, tap, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';
import { expectStored } from './support/storage';

async function restartOffline(phone, ...savedPaths) {
  for (const path of savedPaths) await expectStored(phone, path);
  await phone.setOnline(false);
  await phone.restart();
}

test('with no dogs around, an owner can invite a friend', async () => {
  const phone = await openAppAs(await newOwner());
  await shown('No dogs near you yet — invite a friend.');

  await tap('Invite a friend');

  expect(phone.shared).toEqual([expect.stringContaining(phone.services.serverUrl)]);
});

test('a wider radius finds a farther dog and is saved to the account', async () => {
  const sam = await newOwner();
  await neighbor(10.5, 'Pepper', { breed: 'Border Collie' });
  await openAppAs(sam);

  await tapThrough('Widen radius', 'Larger radius', 'Save');

  expect(await shown('Border Collie')).toBeOnTheScreen();
  expect((await sam.get('/me')).body.radiusKm).toBe(11);
});

test('a dog with no breed shows its age alone', async () => {
  await neighbor(3, 'Pepper', { breed: '', birthDate: '2020-05-04' });

  await openAppAs(await newOwner());

  expect(await shown(/^\d+ years$/)).toBeOnTheScreen();
});

test('a filter takes several values', async () => {
  await neighbor(1, 'Waffles', { breed: 'Corgi', size: 'small' });
  await neighbor(2, 'Scout', { breed: 'Beagle', size: 'medium' });
  await neighbor(3, 'Koda', { breed: 'Husky', size: 'large' });
  await openAppAs(await newOwner());

  await tapThrough('Size', 'Small', 'Medium', 'Done');

  await shown('Beagle');
  expect(['Corgi', 'Beagle', 'Husky'].filter(isShown)).toEqual(['Corgi', 'Beagle']);
});

test('filters that leave no dog can be cleared', async () => {
  await neighbor(3, 'Koda', { breed: 'Husky', energy: 'high' });
  await openAppAs(await newOwner());
  await tapThrough('Energy', 'Low energy', 'Done');

  await tap('Clear filters');

  expect(await shown('Husky')).toBeOnTheScreen();
});

test('a wag shows on the dog’s card as it arrives', async () => {
  const [sam, priya] = [await newOwner(), await neighbor(3, 'Pepper')];
  const phone = await openAppAs(sam);
  await shown('Golden Retriever');
  await phone.untilConnected();

  await wag(priya, sam);

  expect(await shown('Wagged at you')).toBeOnTheScreen();
});

test('deleting a dog takes the wags it received off the cards', async () => {
  const sam = await newOwner({ dog: { breed: 'Beagle' } });
  await wag(await neighbor(3, 'Pepper'), sam);
  await openAppAs(sam);
  await shown('Wagged at you');

  await tapThrough('More', 'My dogs', 'Beagle', 'Delete dog', 'Delete');
  await shown('Add your dog');
  await tapThrough('Back', 'Nearby');

  await shown('Pepper');
  await expectGone('Wagged at you');
});

test('a cold start with no network opens on cached Nearby, still signed in', async () => {
  await neighbor(3, 'Pepper', { breed: 'Border Collie' });
  const phone = await openAppAs(await newOwner());

  await restartOffline(phone, '/dogs/nearby', '/matches/today');

  expect(await shown('Border Collie')).toBeOnTheScreen();
  expect(await shown('Today’s matches')).toBeOnTheScreen();
  expect(await shown(/^You’re offline. Last updated/)).toBeOnTheScreen();
});

test('a cached dog’s profile opens offline, and a wag asks for a connection', async () => {
  await neighbor(3, 'Pepper', { bio: 'Herds picnics.' });
  await restartOffline(await openAppAs(await newOwner()), '/dogs/nearby');

  await tapThrough('Pepper', 'Wag');

  expect(await shown('Herds picnics.')).toBeOnTheScreen();
  expect(await shown("You're offline — try again")).toBeOnTheScreen();
});

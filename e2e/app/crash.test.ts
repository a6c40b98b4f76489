import { newOwner } from '@wagabout/api/testing/owners';
import { shown, tap } from './support/gestures';
import { openAppAs } from './support/phone';
import { expectStored } from './support/storage';

function BrokenMap() {
  throw new Error('The map cannot be drawn.');
}

async function crashOn(phone) {
  // React reports each error that a boundary catches.
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.services.MapView = BrokenMap;
  await tap('Map');
  await shown('Wagabout tripped over its leash');
  report.mockRestore();
}

test('after a crash, one tap brings the owner Home, still signed in', async () => {
  await crashOn(await openAppAs(await newOwner()));

  await tap('Back to Wagabout');

  expect(await shown('Nearby')).toBeOnTheScreen();
});

test('the way back drops the offline copy, which may be the cause', async () => {
  const phone = await openAppAs(await newOwner({ dog: { name: 'Biscuit' } }));
  await tap('More');
  await expectStored(phone, 'Biscuit');
  await crashOn(phone);
  const removeItem = jest.spyOn(phone.services.storage, 'removeItem');

  await tap('Back to Wagabout');

  expect(removeItem).toHaveBeenCalledWith('offline-copy');
});

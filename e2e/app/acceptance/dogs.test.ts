import { screen, within } from '@testing-library/react-native';
import { setServerTime } from '@wagabout/api/testing/controls';
import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { countWags } from '@wagabout/api/testing/wags';
import { shown, tap, tapThrough } from '../support/gestures';
import { openAppAs } from '../support/phone';

const NOON_IN_AUSTIN = '2027-01-15T18:00:00Z';

test('check 2: the dog of an owner 3 km away is listed at "3 km"', async () => {
  await neighbor(3, 'Pepper', { breed: 'Border Collie' });

  await openAppAs(await newOwner({ radiusKm: 10 }));

  const row = within(await screen.findByRole('button', { name: /Border Collie/ }));
  expect(row.getByText('Pepper')).toBeOnTheScreen();
  expect(row.getByText('3 km')).toBeOnTheScreen();
});

test('check 3: a second wag on the same day is refused and not recorded', async () => {
  await setServerTime(NOON_IN_AUSTIN);
  await neighbor(3, 'Pepper');
  await openAppAs(await newOwner());
  await tapThrough('Pepper', 'Wag');

  await tap('Wagged');

  expect(await shown('Already wagged today')).toBeOnTheScreen();
  expect(await countWags()).toBe(1);
});

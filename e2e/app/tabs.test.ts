import { newEvent } from '@wagabout/api/testing/events';
import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { expectGone, shown, tap } from './support/gestures';
import { openMapWith } from './support/map';
import { openAppAs } from './support/phone';

test('a dog that left meanwhile is gone from the matches and the list on coming back to Nearby', async () => {
  const priya = await neighbor(3, 'Pepper');
  await openAppAs(await newOwner());
  await shown('Pepper · 3 km');
  await tap('More');
  await priya.delete('/me');

  await tap('Nearby');

  expect(await shown('No dogs near you yet — invite a friend.')).toBeOnTheScreen();
  await expectGone('Pepper · 3 km');
});

test('coming back to Events shows one that was published meanwhile', async () => {
  await openAppAs(await newOwner());
  await tap('Events');
  await shown('No events near you yet');
  await tap('More');
  const { title } = await newEvent(await newOwner());

  await tap('Events');

  expect(await shown(title)).toBeOnTheScreen();
});

test('coming back to the list of places shows one that was added meanwhile', async () => {
  await openMapWith({ name: 'Elm' });
  await tap('Show as a list');
  await shown('Elm');
  await tap('More');
  await newPlace(await newOwner(), { name: 'Oak' });

  await tap('Map');

  expect(await shown('Oak')).toBeOnTheScreen();
});

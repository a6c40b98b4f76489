import { screen } from '@testing-library/react-native';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { shown, tap, tapThrough, type } from '../support/gestures';
import { openMapAs } from '../support/map';
import { openAppAs } from '../support/phone';
import { expectStored } from '../support/storage';

test('check 4: a park that A adds by address is on B’s map as Community added', async () => {
  const home = { homeCity: 'Washington, DC', homePoint: { lat: 38.867, lng: -76.98 } };
  const [a, b] = [await newOwner(home), await newOwner(home)];
  await openMapAs(a);
  await tap('Add a place');
  await type('Search an address', '1745 T St SE, Washington DC');
  await tap('1745 T Street Southeast, Washington, DC 20020');
  await type('Name', 'Fairlawn Dog Park');
  await tapThrough('Category', 'Park', 'Save');
  await shown('Thanks! It’s on the map for everyone.');
  await screen.unmount();

  await openMapAs(b);
  await tap('Fairlawn Dog Park · Park');

  expect(await shown('Community added')).toBeOnTheScreen();
});

test('check 9: offline, Map lists cached pins with their time, and + says so', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);
  const phone = await openAppAs(owner);
  await expectStored(phone, place.id);
  await phone.setOnline(false);
  await phone.restart();

  await tap('Map');
  expect(await shown(place.name)).toBeOnTheScreen();
  expect(await shown(/Last updated .*\d:\d\d/)).toBeOnTheScreen();

  await tap('Add a place');
  expect(await shown("You're offline — try again")).toBeOnTheScreen();
});

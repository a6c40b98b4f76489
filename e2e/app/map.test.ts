import { waitFor } from '@testing-library/react-native';
import { addParksAt } from '@wagabout/api/testing/controls';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { kmNorth } from '@wagabout/api/testing/points';
import { expectGone, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { DENVER, SEARCH, moveMapTo, openMapAs, openMapWith } from './support/map';
import { interceptRequests, neverAnswer, restoreNetwork } from './support/network';

test('an owner finds a fenced park by filter', async () => {
  await openMapWith(
    { name: 'Safe Run', amenities: ['fenced', 'off_leash_area'], policy: 'Close the gate.' },
    { name: 'Open Field', amenities: ['off_leash_area'], point: kmNorth(1) },
    {
      name: 'Yard Bar',
      category: 'bar',
      amenities: ['fenced', 'off_leash_area'],
      point: kmNorth(-1),
    },
  );
  await shown('Open Field · Park');

  await tapThrough('Parks', 'Amenities', 'Off-leash area', 'Fenced', 'Done');
  await expectGone('Open Field · Park');
  await tap('Safe Run · Park');

  expect(await shown('Close the gate.')).toBeOnTheScreen();
  expect(isShown('Yard Bar · Bar')).toBe(false);
});

test('a tap on a cluster zooms in until its pins part', async () => {
  await openMapWith({ name: 'Oak' }, { name: 'Elm', point: kmNorth(0.1) });

  await tap('2 places');

  expect(await shown('Oak · Park')).toBeOnTheScreen();
  expect(await shown('Elm · Park')).toBeOnTheScreen();
});

test('a tap on one of the server’s clusters leads from the whole country to a place', async () => {
  await addParksAt(Array(250).fill(kmNorth(1)));
  await openMapWith({ name: 'Oak', point: DENVER }, { name: 'Elm', point: kmNorth(5, DENVER) });
  await moveMapTo(DENVER, 2);
  await shown('250 places');

  await tap('2 places');

  expect(await shown('Elm · Park')).toBeOnTheScreen();
});

test('each of the places at one point can be opened', async () => {
  await openMapWith({ name: 'Oak', policy: 'Upstairs.' }, { name: 'Elm', policy: 'Downstairs.' });

  await tapThrough('2 places', 'Oak');
  expect(await shown('Upstairs.')).toBeOnTheScreen();

  await tapThrough('Back', 'Elm');
  expect(await shown('Downstairs.')).toBeOnTheScreen();
});

test('searching for a city takes the map there', async () => {
  await openMapWith({ name: 'Mile High Run', address: '', point: DENVER });

  await type(SEARCH, 'denver');
  await tap('Denver, CO');

  expect(await shown('Mile High Run · Park')).toBeOnTheScreen();
});

test('searching for a far place by name shows its card', async () => {
  await openMapWith(
    { name: 'Mile High Run', policy: 'Bring boots.', point: DENVER },
    { name: 'Oak' },
  );

  await type(SEARCH, 'mile hi');
  await shown('Mile High Run');
  expect(isShown('Oak')).toBe(false);
  await tap('Mile High Run');

  expect(await shown('Bring boots.')).toBeOnTheScreen();
});

test('an empty view leads to the nearest places and their distances', async () => {
  await openMapWith({ name: 'Oak', point: kmNorth(40) });

  await tap('Show nearest');

  expect(await shown(/Park · 40 km/)).toBeOnTheScreen();
});

test('the map comes back to the owner', async () => {
  await openMapWith({ name: 'Oak' });
  await moveMapTo(DENVER);
  await shown('No places here yet.');

  await tap('Center on me');

  expect(await shown('Oak · Park')).toBeOnTheScreen();
  expect(await shown('You are here')).toBeOnTheScreen();
});

test('with location off, the map says so and draws no position', async () => {
  await openMapAs(await newOwner(), { locationPermission: 'denied' });
  await shown('No places here yet.');

  expect(await shown(/approximate location/i)).toBeOnTheScreen();
  expect(isShown('You are here')).toBe(false);
});

test('panning on cancels the request for the view that was left', async () => {
  await openMapWith({ name: 'Mile High Run', point: DENVER });
  await shown('No places here yet.');
  let stalled;
  interceptRequests((request) => {
    if (stalled || !request.url.includes('bbox=')) return request.send();
    stalled = request.signal;
    return neverAnswer(request);
  });
  await moveMapTo(kmNorth(50));
  await waitFor(() => expect(stalled?.aborted).toBe(false));
  restoreNetwork();

  await moveMapTo(DENVER);

  await shown('Mile High Run · Park');
  expect(stalled.aborted).toBe(true);
});

test('coming back to the tab shows a place that was added meanwhile', async () => {
  await openMapWith();
  await shown('No places here yet.');
  await tap('More');
  await newPlace(await newOwner(), { name: 'Oak' });

  await tap('Map');

  expect(await shown('Oak · Park')).toBeOnTheScreen();
});

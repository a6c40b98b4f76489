import { addParksAt } from '@wagabout/api/testing/controls';
import { newOwner, newStaff } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { expectGone, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { DENVER, SEARCH, failMapTiles, moveMapTo, openMapAs, openMapWith } from './support/map';
import { expectStored } from './support/storage';

test('when tiles fail, the places are listed until the map is tried again', async () => {
  await openMapWith({ name: 'Oak' });

  await failMapTiles();
  expect(await shown(/^The map couldn’t load. Last updated/)).toBeOnTheScreen();
  expect(await shown('Oak')).toBeOnTheScreen();

  await tap('Try again');
  expect(await shown('Oak · Park')).toBeOnTheScreen();
});

test('offline, a place that was never in view can be filtered for and opened', async () => {
  const phone = await openMapWith(
    { name: 'Oak' },
    { name: 'Far Vet', category: 'vet', policy: 'Open all night.', point: kmNorth(30) },
  );
  await expectStored(phone, 'Far Vet');
  await phone.setOnline(false);
  await shown('Oak');

  await tap('Vets');
  await expectGone('Oak');
  await tap('Far Vet');

  expect(await shown('Open all night.')).toBeOnTheScreen();
});

test('the map returns with the network', async () => {
  const phone = await openMapWith({ name: 'Oak' });
  await failMapTiles();
  await phone.setOnline(false);

  await phone.setOnline(true);

  expect(await shown('Oak · Park')).toBeOnTheScreen();
});

describe('a place browsed in another city', () => {
  /** Home has enough places to fill the set that is saved around the owner. */
  async function browseDenver() {
    const owner = await newOwner();
    await addParksAt(Array(200).fill(AUSTIN));
    const place = await newPlace(owner, {
      name: 'Mile High Run',
      policy: 'Bring boots.',
      point: DENVER,
    });
    const phone = await openMapAs(owner);
    await expectStored(phone, 'Dog park');
    await moveMapTo(DENVER);
    await expectStored(phone, 'Mile High Run');
    return { phone, place };
  }

  test('heads the list when the network goes, until the owner centers on home', async () => {
    const { phone } = await browseDenver();

    await phone.setOnline(false);
    await shown('Mile High Run');
    await tap('Center on me');

    expect(await shown('Nearest to you')).toBeOnTheScreen();
  });

  test('can be found and opened after a restart with no network', async () => {
    const { phone } = await browseDenver();
    await phone.setOnline(false);
    await phone.restart();

    await tap('Map');
    await type(SEARCH, 'mile high');
    await tap('Mile High Run');

    expect(await shown('Bring boots.')).toBeOnTheScreen();
  });

  test('is forgotten once the map no longer has it there', async () => {
    const { phone, place } = await browseDenver();
    await (await newStaff()).patch(`/places/${place.id}`, { point: kmNorth(2000) });
    await tapThrough('More', 'Map');
    await shown('No places here yet.');

    await phone.setOnline(false);

    await shown('Nearest to the map’s center');
    expect(isShown('Mile High Run')).toBe(false);
  });
});

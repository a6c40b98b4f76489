import { beforeEach, expect, test } from 'vitest';
import { importAddresses } from '../imports/import-addresses.ts';
import { takeDownPlace } from '../places/take-down.ts';
import { scratchFile } from '../testing/files.ts';
import { lookUp } from '../testing/geocoding.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();

const ADDRESSES = `LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE
-97.74,30.27,500,E 5TH ST,AUSTIN,TX,78701
-96.81,32.75,500,E 5TH ST,DALLAS,TX,75203
-97.75,30.29,700,West 26 Street,,,78705
-105.94,35.69,12 b,Cañada Road,,,`;

beforeEach(async () => {
  await importAddresses(server.context, await scratchFile('addresses.csv', ADDRESSES));
});

const bestFor = async (typed, scope) => (await lookUp(await signIn(), typed, scope))[0];

test.each([
  '500 East Fifth Street, Dallas, Texas',
  '500 e. 5th st. dallas tx',
  '500 5th, Dal',
  '500 E 5th St 75203',
  '500 E 5th St, Apt 4B, Dallas, TX 75203-1234, USA',
  '500 E 5th St #12 Dallas',
  '500 E 5th St, 4th Floor, Dallas',
  '500 E 5th St Bldg 2 Fl 4 Dallas',
  '500 E5th St Dallas',
  'Joe’s Café, 500 E 5th St, Dallas, TX',
])('finds the door in %j', async (typed) => {
  expect(await bestFor(typed)).toEqual({
    label: '500 E 5th St, Dallas, TX 75203',
    point: { lat: 32.75, lng: -96.81 },
    precision: 'address',
  });
});

test.each([
  ['700 W 26th St, Austin', '700 West 26 Street, Austin, TX 78705'],
  ['700 West Twenty-Sixth', '700 West 26 Street, Austin, TX 78705'],
  ['12B Canada Rd, Santa Fe, N.M.', '12B Cañada Road, Santa Fe, NM'],
  ['12b cana', '12B Cañada Road, Santa Fe, NM'],
])('finds %j although its file named no town', async (typed, label) => {
  expect(await bestFor(typed)).toMatchObject({ label, precision: 'address' });
});

test('puts the nearer of two like addresses first', async () => {
  const results = await lookUp(await newOwner({ dog: null }), '500 east fif');

  expect(results.map(({ label }) => label)).toEqual([
    '500 E 5th St, Austin, TX 78701',
    '500 E 5th St, Dallas, TX 75203',
  ]);
});

test.each([
  ['502 E 5th St, Austin, TX', 'Austin, TX'],
  ['500 W 5th St, Austin, TX', 'Austin, TX'],
  ['500 E 5th Ave, Austin, TX', 'Austin, TX'],
  ['500 E 5th St, Houston, TX', 'Houston, TX'],
  ['700 W 26th St, Round Rock, TX', 'Round Rock, TX'],
])('gives only the town for %j, which is not a known door', async (typed, label) => {
  expect(await bestFor(typed)).toMatchObject({ label, precision: 'city' });
});

test.each(['88 Rainey St', '12 Oak Park', 'Zilker Park'])(
  'takes no word of %j for a town',
  async (typed) => {
    expect(await bestFor(typed)).toBeUndefined();
  },
);

test('finds a bundled address with no import', async () => {
  expect(await bestFor('1745 T St S.E., Washington, D.C.')).toMatchObject({
    label: '1745 T Street Southeast, Washington, DC 20020',
    precision: 'address',
  });
});

test.each(['86 Rainey St, Austin, TX', '86 Rainey St', '86 Rainey St, Suite 2, Austin, Texas'])(
  'finds the address of a place that was saved as %j',
  async (address) => {
    await newPlace(await signIn(), { address, point: kmNorth(1) });

    expect(await bestFor('86 Rainey Street Austin')).toEqual({
      label: '86 Rainey St, Austin, TX',
      point: kmNorth(1),
      precision: 'address',
    });
  },
);

test('forgets the address of a removed place', async () => {
  const place = await newPlace(await signIn(), { address: '86 Rainey St' });
  await takeDownPlace(server.context, place.id);

  expect(await bestFor('86 Rainey St')).toBeUndefined();
});

test('leaves doors out when a home city is being chosen', async () => {
  expect(await bestFor('500 E 5th St, Dallas, TX', 'towns')).toMatchObject({ label: 'Dallas, TX' });
});

import { expect, test } from 'vitest';
import { lookUp } from '../testing/geocoding.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

test.each([
  ['austin', 'Austin, TX'],
  ['Aus', 'Austin, TX'],
  ['AUSTIN,TEXAS', 'Austin, TX'],
  ['Austin, TX, USA', 'Austin, TX'],
  ['austin minn', 'Austin, MN'],
  ['Saint Louis MO', 'St. Louis, MO'],
  ['st paul', 'Saint Paul, MN'],
  ['Ft. Worth', 'Fort Worth, TX'],
  ['San José', 'San Jose, CA'],
  ['canon city co', 'Cañon City, CO'],
  ['Coeur d’Alene', "Coeur d'Alene, ID"],
  ['winston salem', 'Winston-Salem, NC'],
  ['New York, New York', 'New York, NY'],
  ['New York City', 'New York, NY'],
  ['Washington, D.C.', 'Washington, DC'],
  ['Hartford CT', 'Hartford, CT'],
  ['Omaha NE', 'Omaha, NE'],
  ['Springfield MA', 'Springfield, MA'],
  ['Charleston, W. Virginia', 'Charleston, WV'],
  ['San Juan, Puerto Rico', 'San Juan, PR'],
  ['San Juan, PR 00901', 'San Juan, PR'],
  ['Terlingua', 'Terlingua, TX'],
  ['Zilker Park, Austin, TX', 'Austin, TX'],
  ['Zilker Park Austin', 'Austin, TX'],
  ['downtown Denver', 'Denver, CO'],
  ['Main Street Marfa Texas', 'Marfa, TX'],
  ['12 Oak St, Mountain View', 'Mountain View, CA'],
  ['4 Elm St South Bend', 'South Bend, IN'],
  ['Miami, Fla.', 'Miami, FL'],
  ['Charleston W.Va.', 'Charleston, WV'],
  ['NY, NY', 'New York, NY'],
  ['Austin, TX 787', 'Austin, TX'],
  ['San Fransisco', 'San Francisco, CA'],
  ['Albuquerqe NM', 'Albuquerque, NM'],
  ['Hawaii', 'Honolulu, HI'],
  ['TX', 'Houston, TX'],
  ['Washington State', 'Seattle, WA'],
  ['Autsin', 'Austin, TX'],
  ['Dnever', 'Denver, CO'],
  ['uAstin', 'Austin, TX'],
  ['Reon NV', 'Reno, NV'],
  ['Bosie', 'Boise, ID'],
  ['Mrafa TX', 'Marfa, TX'],
  ['Bozman, Montana', 'Bozeman, MT'],
  ['100 Congress Ave, Autsin, TX', 'Austin, TX'],
  ['20 W 26th St, Nwe York', 'New York, NY'],
  ['Austin, Travis County, Texas', 'Austin, TX'],
  ['Brooklyn NYC', 'Brooklyn, NY'],
  ['So. San Francisco', 'South San Francisco, CA'],
  ['No. Hollywood', 'North Hollywood, CA'],
  ['Charlotte Amalie, U.S. Virgin Islands', 'Charlotte Amalie, VI'],
  ['Cruz Bay USVI', 'Cruz Bay, VI'],
])('finds the town in %j', async (typed, label) => {
  const [best] = await lookUp(await signIn(), typed);

  expect(best).toMatchObject({ label, precision: 'city' });
});

test.each([
  ['00901', 'San Juan, PR'],
  ['00680', 'San Juan, PR'],
  ['Mayaguez 00680', 'Mayagüez, PR'],
  ['00802', 'Saint Croix, VI'],
  ['96910', 'Dededo Village, GU'],
  ['96950', 'Saipan, MP'],
  ['96799', 'Pago Pago, AS'],
])('offers the towns of a territory for its ZIP code in %j', async (typed, label) => {
  const [best] = await lookUp(await signIn(), typed);

  expect(best).toMatchObject({ label, precision: 'city' });
});

test('does not read Florida and the start of a ZIP code as a floor', async () => {
  const results = await lookUp(await signIn(), 'Jacksonville FL 32');

  expect(results.map(({ label }) => label)).toEqual(['Jacksonville, FL', 'Jacksonville Beach, FL']);
});

test.each(['78701', '78701-4321', '78701–4321', 'Austin, TX 78701', 'Austin TX78701'])(
  'finds the ZIP code in %j',
  async (typed) => {
    const [best] = await lookUp(await signIn(), typed);

    expect(best).toEqual({
      label: 'Austin, TX 78701',
      point: { lat: expect.closeTo(30.27, 1), lng: expect.closeTo(-97.74, 1) },
      precision: 'postcode',
    });
  },
);

test('offers ZIP codes for an unfinished one', async () => {
  const [best] = await lookUp(await signIn(), '0213');

  expect(best.label).toMatch(/, MA 0213\d$/);
});

test('puts the larger of two towns first for someone with no home yet', async () => {
  const [best] = await lookUp(await signIn(), 'Portland');

  expect(best.label).toBe('Portland, OR');
});

test('puts a near town ahead of a larger one that is far away', async () => {
  const inBoston = await newOwner({ dog: null, homePoint: { lat: 42.36, lng: -71.06 } });

  const [best] = await lookUp(inBoston, 'Portland');

  expect(best.label).toBe('Portland, ME');
});

test.each(['', '%_\\', 'Xqzzy', 'Winnipeg', '00000', '🐕', 'P.O. Box 12345'])(
  'finds nothing for %j',
  async (typed) => {
    expect(await lookUp(await signIn(), typed)).toEqual([]);
  },
);

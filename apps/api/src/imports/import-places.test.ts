import { describe, expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { pointFeature } from '../testing/files.ts';
import { newStaff, signIn } from '../testing/owners.ts';
import { OAK_PARK, importerOn } from '../testing/place-imports.ts';
import { newPlace } from '../testing/places.ts';
import { kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

const run = importerOn(serverForTests());

describe('an OpenStreetMap extract', () => {
  function importTagged(...tagSets) {
    const features = tagSets.map((tags, km) => pointFeature(tags, kmNorth(km)));
    return run('osm.geojson', JSON.stringify({ type: 'FeatureCollection', features }));
  }

  test('gives a dog park its credit and amenities, and guesses no policy', async () => {
    const { places } = await importTagged({ leisure: 'dog_park', barrier: 'fence' });

    expect(places).toMatchObject([
      {
        name: 'Dog park',
        address: 'Near Austin, TX',
        category: 'park',
        policy: '',
        amenities: ['off_leash_area', 'fenced'],
        status: 'pending',
        sourceCredit: '© OpenStreetMap contributors',
      },
    ]);
  });

  test('does not call a dog park off-leash where dogs must be leashed', async () => {
    const { places } = await importTagged({ leisure: 'dog_park', dog: 'leashed' });

    expect(places).toMatchObject([{ amenities: [] }]);
  });

  test('states the dog tag as the policy', async () => {
    const { places } = await importTagged({ name: 'Merit', amenity: 'cafe', dog: 'outside' });

    expect(places).toMatchObject([{ category: 'cafe', policy: 'Dogs are welcome outside only.' }]);
  });

  test('leaves out what does not welcome everyone’s dog', async () => {
    const result = await importTagged(
      { name: 'Rose Garden', leisure: 'park', dog: 'no' },
      { name: 'City Hall' },
      { name: 'Kennel Yard', leisure: 'dog_park', access: 'private' },
    );

    expect(result).toMatchObject({
      places: [],
      reasons: ['dogs are not allowed', 'not tagged as welcoming dogs', 'private'],
    });
  });
});

describe('a list', () => {
  test('gives every field that it has a column for', async () => {
    const { places } = await run(
      'list.csv',
      'name,category,latitude,longitude,address,city,policy,amenities\n' +
        'Merit,Coffee shop,30.25,-97.75,1 Oak St,Austin,Patio only.,Water bowls; patio; no treats',
      { verified: true, credit: 'City of Austin' },
    );

    expect(places).toMatchObject([
      {
        category: 'cafe',
        address: '1 Oak St, Austin',
        policy: 'Patio only.',
        amenities: ['water_bowls', 'patio'],
        status: 'verified',
        sourceCredit: 'City of Austin',
      },
    ]);
  });

  test.each([
    ['a BOM and capitals', '\uFEFF"NAME",LAT,LNG\r\nCafé Río,30.25,-97.75\r\n'],
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\nCafé Río;30,25;-97,75'],
    ['a title and blank rows', 'Dog spots,,\n\nname,lat,lon\n,,\n Café Río ,30.25,−97.75\n\n'],
    ['tabs in UTF-16', Buffer.from('\uFEFFname\ty\tx\r\nCafé Río\t30.25\t-97.75', 'utf16le')],
    ['Windows-1252', Buffer.from('name,lat,lng\nCafé Río,30.25,\x9697.75', 'latin1')],
    ['WKT', 'SITE_NAME,the_geom\nCafé Río,POINT (-97.75 30.25)'],
  ])('reads the same with %s', async (_, content) => {
    expect(await run('list.csv', content)).toMatchObject({
      reasons: [],
      places: [{ name: 'Café Río', point: { lat: 30.25, lng: -97.75 } }],
    });
  });

  test('reports each amenity and category that it does not know', async () => {
    const list = 'name,lat,lng,category,amenities\nA,30,-97,Spa,"Wi-Fi, patio,"\nB,31,-97,,Wi-Fi';

    const { added, leftOut } = await run('list.csv', list);

    expect(added).toBe(2);
    expect([...leftOut]).toEqual([
      ['unknown category "Spa"', { count: 1, firstAt: 'line 2' }],
      ['unknown amenity "Wi-Fi"', { count: 2, firstAt: 'line 2' }],
    ]);
  });

  test('is credited by its file’s name, in words', async () => {
    const { places } = await run('Austin_Parks.csv', OAK_PARK);

    expect(places).toMatchObject([{ sourceCredit: 'Austin Parks' }]);
  });

  test.each([
    ['Beer garden', 'bar'],
    ['Coffee bar', 'cafe'],
    ['Garden store', 'store'],
  ])('files a %j under %s', async (kind, category) => {
    const { places } = await run('list.csv', `name,lat,lng,type\nA,30,-97,${kind}`);

    expect(places).toMatchObject([{ category }]);
  });

  test('names the missing column', async () => {
    await expect(run('list.csv', 'name,lat\nOak,30')).rejects.toThrow('no column for: longitude.');
  });

  test('of off-leash areas gives parks, and does not call a partial fence fenced', async () => {
    const { places } = await run('list.csv', 'ola_name,lat,lng,fenced\nRedbud,30,-97,partial');

    expect(places).toMatchObject([
      { name: 'Redbud', category: 'park', amenities: ['off_leash_area'] },
    ]);
  });

  test('takes the operator’s category only where it gives none', async () => {
    const list = 'name,lat,lng,category\nA,30.3,-97.7,Hotels\nB,30.4,-97.7,';

    const { places } = await run('list.csv', list, { category: 'bar' });

    expect(places.map((place) => place.category)).toEqual(['hotel', 'bar']);
  });

  test('waits for staff behind the places that owners added', async () => {
    await run('list.csv', OAK_PARK);
    await newPlace(await signIn(), { name: 'Elm Park' });

    const pending = await allItems(await newStaff(), '/staff/places');

    expect(pending.map((place) => place.name)).toEqual(['Elm Park', 'Oak Park']);
  });
});

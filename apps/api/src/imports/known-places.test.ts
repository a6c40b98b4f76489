import { expect, test } from 'vitest';
import { takeDownPlace } from '../places/take-down.ts';
import { newStaff, signIn } from '../testing/owners.ts';
import { OAK_PARK, importerOn } from '../testing/place-imports.ts';
import { newPlace } from '../testing/places.ts';
import { kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();
const run = importerOn(server);

const OAK_PARK_OUTLINE =
  'name,wkt\nOak Park,"POLYGON ((-97.75 30.25, -97.748 30.25, -97.748 30.252, -97.75 30.25))"';

test.each([
  ['its corner, then its outline', OAK_PARK, OAK_PARK_OUTLINE],
  ['its outline, then its corner', OAK_PARK_OUTLINE, OAK_PARK],
])('does not double a park given as %s', async (_, first, second) => {
  await run('list.csv', first);

  expect(await run('list.csv', second)).toMatchObject({ added: 0, alreadyThere: 1 });
});

/** Dog parks side by side, with their middles 19 m apart. */
function outlinesNamed(...names) {
  const features = names.map((name, index) => {
    const [west, east] = [index, index + 1].map((edge) => -97.75 + edge * 0.0002);
    const ring = [
      [west, 30.25],
      [east, 30.25],
      [east, 30.2502],
      [west, 30.25],
    ];
    return {
      type: 'Feature',
      properties: { leisure: 'dog_park', name },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
  return JSON.stringify({ features });
}

test.each([
  [null, null, 2],
  [null, 'Oak Dog Park', 2],
  ['Oak Dog Park', 'Oak Small Dog Park', 2],
  ['Oak Dog Park', 'Oak Dog Park', 1],
])('counts adjoining outlines named %j and %j as %d', async (one, other, added) => {
  expect(await run('osm.geojson', outlinesNamed(one, other))).toMatchObject({ added });
});

test('adds only the unnamed outline that a file has gained', async () => {
  await run('osm.geojson', outlinesNamed(null, null));

  expect(await run('osm.geojson', outlinesNamed(null, null, null))).toMatchObject({
    added: 1,
    alreadyThere: 2,
  });
});

const OAK_RUN = 'name,lat,lng,off_leash\nOak Run,30.25,-97.75,yes';
const ELM_RUN_ROW = 'Elm Run,30.2501,-97.75,yes';

test('knows a dog run that a later file from the same source calls something else', async () => {
  await run('runs.csv', OAK_RUN);

  const { added } = await run('runs.csv', `name,lat,lng,off_leash\n${ELM_RUN_ROW}`);

  expect(added).toBe(0);
});

test('adds a dog run beside one that the file lists too', async () => {
  await run('runs.csv', OAK_RUN);

  expect(await run('runs.csv', `${OAK_RUN}\n${ELM_RUN_ROW}`)).toMatchObject({
    added: 1,
    alreadyThere: 1,
  });
});

test('leaves a place as staff renamed and moved it', async () => {
  const first = await run('list.csv', OAK_PARK);
  await (
    await newStaff()
  ).patch(`/places/${first.places[0].id}`, { name: 'Elm Green', point: kmNorth(5) });

  const { places } = await run('list.csv', OAK_PARK);

  expect(places).toMatchObject([{ name: 'Elm Green' }]);
});

test('leaves an owner’s place that the file also lists as staff moved it', async () => {
  const point = { lat: 30.25, lng: -97.75 };
  const { id } = await newPlace(await signIn(), { name: 'Oak Park', point });
  await run('list.csv', OAK_PARK);
  await (await newStaff()).patch(`/places/${id}`, { point: kmNorth(5) });

  expect(await run('list.csv', OAK_PARK)).toMatchObject({ added: 0, alreadyThere: 1 });
});

test('does not take a bar’s off-leash yard for the dog run next door', async () => {
  const yard = { category: 'bar', amenities: ['off_leash_area'] };
  await newPlace(await signIn(), {
    ...yard,
    name: 'Yard Bar',
    point: { lat: 30.25, lng: -97.75 },
  });

  const { added } = await run('city.csv', 'name,lat,lng,off_leash\nOak Run,30.2501,-97.75,yes');

  expect(added).toBe(1);
});

test('does not bring back a place that staff removed', async () => {
  const first = await run('list.csv', OAK_PARK);
  await takeDownPlace(server.context, first.places[0].id);

  expect(await run('list.csv', OAK_PARK, { verified: true })).toMatchObject({
    alreadyThere: 1,
    places: [],
  });
});

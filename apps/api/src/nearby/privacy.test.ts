import { distanceKm, publicPointOf } from '@wagabout/contract';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bodyOf } from '../testing/client.ts';
import { markSuspended } from '../testing/controls.ts';
import { matchNames, nearbyNames, neighbor, newPack } from '../testing/nearby.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOwner } from '../testing/owners.ts';
import { AUSTIN, kmNorth } from '../testing/points.ts';
import { block } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { wag } from '../testing/wags.ts';

serverForTests();

const pointsBetween = (south, north, west, east) => {
  const degrees = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((millionths) => millionths / 1e6);
  return fc.record({ lat: degrees(south, north), lng: degrees(west, east) });
};
const stepsUpTo = (degrees) => pointsBetween(-degrees, degrees, -degrees, degrees);
const moved = (point, step) => ({ lat: point.lat + step.lat, lng: point.lng + step.lng });

test('two homes in one grid square look the same to a viewer anywhere', async () => {
  const [viewer, watched, bystander] = [await newOwner(), await newOwner(), await newOwner()];
  const moveTo = async (owner, point) => bodyOf(await owner.put('/me/location', point));

  async function viewWhenAt(home, radiusKm) {
    await moveTo(watched, home);
    const paths = [
      `/dogs/nearby?radiusKm=${radiusKm}`,
      '/dogs/nearby?radiusKm=50',
      `/dogs/${watched.dog.id}`,
    ];
    return Promise.all(paths.map(async (path) => bodyOf(await viewer.get(path))));
  }

  await fc.assert(
    fc.asyncProperty(
      pointsBetween(18, 71, -170, -65),
      stepsUpTo(0.003),
      stepsUpTo(0.25),
      async (home, toOtherHome, toViewer) => {
        const [otherHome, viewpoint] = [moved(home, toOtherHome), moved(home, toViewer)];
        // The circle's edge and the bystander lie between the homes, where a leak would show.
        const between = {
          lat: (home.lat + otherHome.lat) / 2,
          lng: (home.lng + otherHome.lng) / 2,
        };
        const radiusKm = distanceKm(viewpoint, between);
        fc.pre(radiusKm >= 1 && distanceKm(publicPointOf(home), publicPointOf(otherHome)) === 0);
        await Promise.all([moveTo(viewer, viewpoint), moveTo(bystander, between)]);

        const view = await viewWhenAt(home, radiusKm);

        expect(view[1].items).toHaveLength(2);
        expect(await viewWhenAt(otherHome, radiusKm)).toEqual(view);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('a dog next door reads 0.5 km', async () => {
  const { dog } = await neighbor(0, 'Pepper');

  expect((await (await newOwner()).get(`/dogs/${dog.id}`)).body.distanceKm).toBe(0.5);
});

test.each(['/dogs/nearby', '/matches/today', '/dogs/:id'])(
  '%s carries no coordinate',
  async (path) => {
    const { dog } = await neighbor(3, 'Pepper');

    const reply = JSON.stringify(bodyOf(await (await newOwner()).get(path.replace(':id', dog.id))));

    expect(reply).toContain('Pepper');
    expect(reply).not.toMatch(/\d\.\d{4}/);
  },
);

test('a cursor holds the distance to a public point, not to a home', async () => {
  await newPack(3, 21);

  const { nextCursor } = bodyOf(await (await newOwner()).get('/dogs/nearby'));

  const [km] = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
  expect(km).toBeCloseTo(distanceKm(AUSTIN, publicPointOf(kmNorth(3))), 6);
});

describe.each([
  ['is hidden', 404, (_, priya) => priya.patch(`/dogs/${priya.dog.id}`, { visible: false })],
  ['is deleted', 404, (_, priya) => priya.delete(`/dogs/${priya.dog.id}`)],
  ['has a suspended owner', 404, (_, priya) => markSuspended(priya)],
  ['has an owner whom the viewer blocked', 403, (sam, priya) => block(sam, priya)],
  ['has an owner who blocked the viewer', 403, (sam, priya) => block(priya, sam)],
])('a dog that %s', (_, wagStatus, withdraw) => {
  async function samAndWithdrawn(before = () => {}) {
    const [sam, priya] = [await newOwner(), await neighbor(3, 'Pepper')];
    await before(sam, priya);
    await withdraw(sam, priya);
    return [sam, priya];
  }

  test('is not in Nearby', async () => {
    const [sam] = await samAndWithdrawn();

    expect(await nearbyNames(sam)).toEqual([]);
  });

  test('has no profile', async () => {
    const [sam, priya] = await samAndWithdrawn();

    expect((await sam.get(`/dogs/${priya.dog.id}`)).status).toBe(404);
  });

  test('takes no place among the matches', async () => {
    const [sam] = await samAndWithdrawn();
    await newPack(5, 3);

    expect(await matchNames(sam)).toHaveLength(3);
  });

  test('drops out of the matches already picked', async () => {
    const [sam] = await samAndWithdrawn(matchNames);

    expect(await matchNames(sam)).toEqual([]);
  });

  test('cannot be wagged at', async () => {
    const [sam, priya] = await samAndWithdrawn();

    expect((await wag(sam, priya)).status).toBe(wagStatus);
  });

  test('leaves Activity', async () => {
    const [sam] = await samAndWithdrawn(async (sam, priya) => {
      bodyOf(await wag(priya, sam));
      bodyOf(await wag(sam, priya));
    });

    expect(await activityOf(sam)).toEqual([]);
  });
});

test('a hidden dog still has a profile for its owner', async () => {
  const owner = await newOwner({ dog: { visible: false } });

  expect((await owner.get(`/dogs/${owner.dog.id}`)).body).toMatchObject({ visible: false });
});

import { beforeEach, expect, test } from 'vitest';
import { setServerTime } from '../testing/controls.ts';
import { matchNames, neighbor } from '../testing/nearby.ts';
import { newDog, newOwner } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { wag } from '../testing/wags.ts';

serverForTests();

beforeEach(async () => {
  await setServerTime('2027-02-01T08:00-06:00');
});

/** Dogs just like the default one, each 1 km farther away than the last. */
const neighbors = (...names) => Promise.all(names.map((name, index) => neighbor(index + 1, name)));

async function matchesAt(instant, owner) {
  await setServerTime(instant);
  return matchNames(owner);
}

test('prefers the same size and energy, then one of them, over being near', async () => {
  await neighbor(1, 'Neither', { size: 'small', energy: 'low' });
  await neighbor(2, 'Same size', { size: 'large', energy: 'low' });
  await neighbor(3, 'Same energy', { size: 'small', energy: 'high' });
  await neighbor(9, 'Both', { size: 'large', energy: 'high' });

  const names = await matchNames(await newOwner({ dog: { size: 'large', energy: 'high' } }));

  expect(names).toEqual(['Both', 'Same size', 'Same energy']);
});

test('matches any one of an owner’s dogs', async () => {
  const sam = await newOwner({ dog: { size: 'large', energy: 'high' } });
  await newDog(sam, { size: 'small', energy: 'low' });
  await neighbor(1, 'Half of each', { size: 'large', energy: 'low' });
  await neighbor(2, 'Like the second', { size: 'small', energy: 'low' });

  expect(await matchNames(sam)).toEqual(['Like the second', 'Half of each']);
});

test('shows fewer when fewer are within the radius, alike or not', async () => {
  await neighbor(9, 'Inside', { size: 'small', energy: 'low' });
  await neighbor(11, 'Outside');

  expect(await matchNames(await newOwner({ radiusKm: 10 }))).toEqual(['Inside']);
});

test('gives an owner with no dog the three nearest', async () => {
  await neighbors('A', 'B', 'C', 'D');

  expect(await matchNames(await newOwner({ dog: null }))).toEqual(['A', 'B', 'C']);
});

test('leaves out a dog that the owner has wagged at, but not one that wagged at them', async () => {
  const sam = await newOwner();
  const [wagged, admirer] = await neighbors('Wagged', 'Admirer');
  await wag(sam, wagged);
  await wag(admirer, sam);

  expect(await matchNames(sam)).toEqual(['Admirer']);
});

test('keeps the day’s matches after a wag and a nearer arrival', async () => {
  const [sam, priya] = [await newOwner(), await neighbor(5, 'Pepper')];
  await matchesAt('2027-02-01T09:00-06:00', sam);

  await wag(sam, priya);
  await neighbor(1, 'Newcomer');

  expect(await matchesAt('2027-02-01T23:00-06:00', sam)).toEqual(['Pepper']);
});

test('does not store an empty pick', async () => {
  const sam = await newOwner();
  await matchNames(sam);

  await neighbor(1, 'Newcomer');

  expect(await matchNames(sam)).toEqual(['Newcomer']);
});

test.each([
  ['a winter day', '2027-02-01T12:00-06:00', '2027-02-02T03:59-06:00', '2027-02-02T04:00-06:00'],
  [
    'the day clocks go forward',
    '2027-03-13T12:00-06:00',
    '2027-03-14T03:59-05:00',
    '2027-03-14T04:00-05:00',
  ],
])('picks anew at 04:00 local time on %s', async (_, dayBefore, justBefore, atFour) => {
  await setServerTime(dayBefore);
  const sam = await newOwner();
  await neighbors('A', 'B', 'C', 'D', 'E', 'F');
  await matchNames(sam);

  expect(await matchesAt(justBefore, sam)).toEqual(['A', 'B', 'C']);
  expect(await matchesAt(atFour, sam)).toEqual(['D', 'E', 'F']);
});

test('repeats yesterday’s matches only when no others qualify', async () => {
  const sam = await newOwner();
  await neighbors('A', 'B', 'C');
  await neighbor(8, 'Unlike', { size: 'small', energy: 'low' });
  await matchesAt('2027-02-01T09:00-06:00', sam);

  expect(await matchesAt('2027-02-02T09:00-06:00', sam)).toEqual(['Unlike', 'A', 'B']);
});

test('puts a new face before one from earlier in the week', async () => {
  const sam = await newOwner();
  await neighbors('A', 'B', 'C', 'D', 'E', 'F', 'G');
  await matchesAt('2027-02-01T09:00-06:00', sam);
  await matchesAt('2027-02-02T09:00-06:00', sam);

  expect(await matchesAt('2027-02-03T09:00-06:00', sam)).toEqual(['G', 'A', 'B']);
});

test('requests that arrive together get the same matches', async () => {
  const sam = await newOwner();
  await neighbors('A', 'B', 'C', 'D');

  const replies = await Promise.all([matchNames(sam), matchNames(sam), matchNames(sam)]);

  expect(replies).toEqual(Array(3).fill(['A', 'B', 'C']));
});

import { expect, test } from 'vitest';
import { findEventProblems } from './event-fields.ts';

const EVENT = {
  start: '2027-03-07T23:00:00-06:00',
  end: '2027-03-08T01:00:00-06:00',
  point: { lat: 30.2672, lng: -97.7431 },
  address: '2100 Shore Dr',
  visibility: 'private',
  capacity: 4,
};
const SAVED = { start: '2027-03-08T05:00:00.000Z', goingCount: 4, canTurnPublic: false };
const BEFORE = new Date('2027-03-01T00:00:00Z');
const DURING = new Date('2027-03-08T06:00:00Z');

test('an event may cross midnight', () => {
  expect(findEventProblems(EVENT, BEFORE)).toEqual({});
});

test('an event cannot end as it starts', () => {
  expect(findEventProblems({ ...EVENT, end: EVENT.start }, BEFORE)).toEqual({
    end: 'The end must be after the start.',
  });
});

test('a start in the past is a problem only when it is new', () => {
  expect(findEventProblems(EVENT, DURING)).toEqual({ start: 'The start can’t be in the past.' });
  expect(findEventProblems(EVENT, DURING, SAVED)).toEqual({});
});

test('names every field at fault at once', () => {
  const edited = { ...EVENT, address: '', capacity: 3, visibility: 'public' };

  expect(Object.keys(findEventProblems(edited, BEFORE, SAVED))).toEqual([
    'placeId',
    'capacity',
    'visibility',
  ]);
});

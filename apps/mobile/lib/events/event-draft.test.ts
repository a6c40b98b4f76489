import { draftOf, endAfterMove } from './event-draft';
import { eventDraftSchema } from './event-draft-schema';

const CHICAGO = 'America/Chicago';
const onSpringDay = (time) => ({ date: '2027-03-14', time });

const SAVED = {
  official: false,
  title: 'Night walk',
  description: '',
  // The second of that night's two half past ones.
  start: '2027-11-07T07:30:00.000Z',
  end: '2027-11-07T09:00:00.000Z',
  timeZone: CHICAGO,
  placeId: null,
  venueName: null,
  address: '2100 Shore Dr',
  point: { lat: 30.2672, lng: -97.7431 },
  visibility: 'private',
  capacity: 10,
  goingCount: 4,
  canTurnPublic: false,
  coverKey: null,
  link: null,
};

const check = (changes) =>
  eventDraftSchema(CHICAGO, SAVED).safeParse({ ...draftOf(SAVED), ...changes });

jest.useFakeTimers({ now: new Date('2027-01-15T18:00:00Z') });

test('an event moved over the spring clock change lasts as long as before', () => {
  const hours = { start: onSpringDay('10:00'), end: onSpringDay('11:30') };
  expect(endAfterMove(hours, onSpringDay('01:00'), CHICAGO)).toEqual(onSpringDay('03:30'));
});

test('an event moved off a skipped time keeps its length', () => {
  const hours = { start: onSpringDay('02:30'), end: onSpringDay('04:30') };
  expect(endAfterMove(hours, onSpringDay('09:00'), CHICAGO)).toEqual(onSpringDay('11:00'));
});

test('a corrected title does not move an event in the hour that comes twice', () => {
  expect(check({ title: 'Moonlight walk' }).data).toMatchObject({
    start: SAVED.start,
    end: SAVED.end,
  });
});

test.each(['', '1', '201', '2.5', 'ten'])('a capacity of "%s" is told the range', (capacity) => {
  expect(check({ capacity }).error.issues).toMatchObject([
    { path: ['capacity'], message: 'Choose a capacity from 2 to 200.' },
  ]);
});

test('a capacity below the number going is refused', () => {
  expect(check({ capacity: '3' }).error.issues[0].message).toMatch(/^4 are already going/);
});

import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { aWeekOn, toInstant, toWallClock } from './wall-clock.ts';

const CHICAGO = 'America/Chicago';
const ZONES = [CHICAGO, 'America/New_York', 'America/Phoenix', 'America/Anchorage', 'Pacific/Guam'];

describe.each(['America/New_York', 'America/Los_Angeles', 'UTC'])(
  'on a phone in %s',
  (phoneZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', phoneZone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });

    test.each([
      ['2027-03-07', '15:00', CHICAGO, '2027-03-07T21:00Z'],
      ['2027-03-14', '15:00', CHICAGO, '2027-03-14T20:00Z'],
      ['2027-03-14', '03:00', CHICAGO, '2027-03-14T08:00Z'],
      ['2027-07-04', '15:00', 'America/Phoenix', '2027-07-04T22:00Z'],
      ['2027-03-14', '02:30', 'America/Phoenix', '2027-03-14T09:30Z'],
    ])('%s %s in %s is %s', (date, time, zone, instant) => {
      expect(toInstant({ date, time }, zone)).toEqual(new Date(instant));
    });

    test('2:30 AM does not exist in Chicago on 14 March 2027', () => {
      expect(toInstant({ date: '2027-03-14', time: '02:30' }, CHICAGO)).toBeNull();
    });

    test('a time that comes twice in the fall means the first', () => {
      expect(toInstant({ date: '2027-11-07', time: '01:30' }, CHICAGO)).toEqual(
        new Date('2027-11-07T06:30Z'),
      );
    });

    test('reads the clock as Intl does around both clock changes, and can type it back', () => {
      const days = fc.constantFrom('2027-03-13T12:00Z', '2027-11-06T12:00Z');
      const property = fc.property(
        fc.constantFrom(...ZONES),
        days,
        fc.nat(120),
        (timeZone, day, quarters) => {
          const instant = new Date(Date.parse(day) + quarters * 15 * 60_000);
          const clock = toWallClock(instant, timeZone);

          expect(`${clock.date} ${clock.time}:00`).toBe(instant.toLocaleString('sv', { timeZone }));
          expect(toWallClock(toInstant(clock, timeZone), timeZone)).toEqual(clock);
        },
      );
      fc.assert(property, { seed: 1, numRuns: 400 });
    });

    test.each([
      ['2027-03-01T00:00Z', '2027-03-14'],
      ['2027-03-14T19:59Z', '2027-03-14'],
      ['2027-03-14T20:01Z', '2027-03-21'],
      ['2027-06-01T00:00Z', '2027-06-06'],
    ])('at %s, a week on from 3 PM on 7 March is 3 PM on %s', (now, date) => {
      expect(aWeekOn('2027-03-07T21:00Z', CHICAGO, new Date(now))).toEqual({ date, time: '15:00' });
    });
  },
);

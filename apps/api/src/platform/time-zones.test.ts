import { expect, test } from 'vitest';
import { localDate } from './time-zones.ts';

test.each([
  ['2027-03-14T05:59:59Z', 'America/Chicago', '2027-03-13'],
  ['2027-03-14T06:00:00Z', 'America/Chicago', '2027-03-14'],
  ['2027-03-15T04:59:59Z', 'America/Chicago', '2027-03-14'],
  ['2027-03-15T05:00:00Z', 'America/Chicago', '2027-03-15'],
  ['2026-12-31T18:30:00Z', 'Asia/Kolkata', '2027-01-01'],
  ['2027-01-01T03:29:59Z', 'America/St_Johns', '2026-12-31'],
  ['2027-01-01T00:00:00Z', 'UTC', '2027-01-01'],
])('at %s the calendar in %s shows %s', (instant, timeZone, date) => {
  expect(localDate(new Date(instant), timeZone)).toBe(date);
});

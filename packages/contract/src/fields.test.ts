import { expect, test } from 'vitest';
import { instantSchema } from './fields.ts';

test.each([
  ['2040-03-01T09:00:00-06:00', '2040-03-01T15:00:00.000Z'],
  ['2040-03-01T23:59:00+23:59', '2040-03-01T00:00:00.000Z'],
  [`2040-03-01T15:00:00.${'9'.repeat(200)}Z`, '2040-03-01T15:00:00.999Z'],
])('an instant is read as UTC, to the millisecond (%#)', (given, read) => {
  expect(instantSchema.parse(given)).toBe(read);
});

test.each(['2199-12-31T23:00:00-06:00', '2039-02-29T00:00:00Z', '2040-03-01', 'soon'])(
  '%s is refused as an instant',
  (given) => {
    expect(instantSchema.safeParse(given).success).toBe(false);
  },
);

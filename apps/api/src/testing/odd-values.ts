import * as fc from 'fast-check';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
export const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(
    '', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '\u202e', '\u200b', '\ufffe', '\r\n',
    '%', '%%_', '\\', 'a\\', "'", '"', '(', '[a', '*', '{a,b}', ':* & | !', '<b>', '$1', '-',
    '__proto__', 'constructor', 'null', 'true', 'İß', 'ﷺ'.repeat(30), '1 Main St', '78701',
    '99999999999999999999 Oak St', 'https://a.example/\0', 'https://a.example/\ud800', 'https://[',
    '👨‍👩‍👧‍👦'.repeat(30), '👨‍👩‍👧‍👦'.repeat(80), `a${'\u0301'.repeat(400)}`, 'a '.repeat(100), 'a'.repeat(2001),
  ) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

// prettier-ignore
export const oddNumber = fc.oneof(
  fc.constantFrom(
    0, 1, -1, 2, 0.5, 1.5, 49.999, 50, 90, -90, 180, -180, 200, 2 ** 15, 2 ** 31 - 1, 2 ** 31,
    2 ** 53 - 1, 1e21, 1e-200, Number.MIN_VALUE, Number.MAX_VALUE, -Number.MAX_VALUE,
  ),
  fc.double({ min: -180, max: 180, noNaN: true }),
);

// prettier-ignore
export const oddDate = fc.constantFrom(
  '0000-01-01', '1900-01-01', '1970-01-01', '2039-02-29', '2040-02-29', '2040-03-01', '2040-03-02',
  '2199-12-31', '9999-12-31',
);

// prettier-ignore
export const oddInstant = fc
  .tuple(
    oddDate,
    fc.constantFrom('T00:00', 'T00:00:00', 'T19:00:00.0001', 'T23:59:60', `T23:59:59.${'9'.repeat(200)}`),
    fc.constantFrom('Z', 'Z', 'Z', '-06:00', '+23:59', '-23:59'),
  )
  .map((parts) => parts.join(''));

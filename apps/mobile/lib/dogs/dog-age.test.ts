import '@/lib/i18n/setup';
import { formatAge } from './dog-age';

test.each([
  ['2024-05-04', '3 years'],
  ['2026-05-04', '1 year'],
  ['2026-05-05', '11 months'],
  ['2027-02-23', '10 weeks'],
  ['2027-05-04', 'Newborn'],
  [null, null],
])('on May 4, 2027, the age of a dog born %s reads %s', (birthDate, age) => {
  expect(formatAge(birthDate, new Date(2027, 4, 4, 9))).toBe(age);
});

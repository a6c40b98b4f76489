import { findContactLinks } from './contact-links';

const urlsIn = (text) => findContactLinks(text).map(({ url }) => url);

test.each([
  ['512-555-0142', '5125550142'],
  ['Call (512) 555 0142, day or night', '5125550142'],
  ['+1 512.555.0142', '+15125550142'],
  ['$500 reward! 5125550142', '5125550142'],
  ['Reward $500 512-555-0142', '5125550142'],
  ['+1\u00a0(512)\u00a0555\u20110142', '+15125550142'],
])('in %j, finds %s', (text, number) => {
  expect(urlsIn(text)).toEqual([`tel:${number}`, `sms:${number}`]);
});

test('finds each of two numbers', () => {
  const calls = findContactLinks('512-555-0142 or 737-555-0199').filter(
    ({ kind }) => kind === 'call',
  );

  expect(calls.map(({ to }) => to)).toEqual(['512-555-0142', '737-555-0199']);
});

test('keeps the country of a visitor’s number', () => {
  expect(urlsIn('+44 207 946 0958')).toContain('tel:+442079460958');
});

test('finds an email address', () => {
  expect(urlsIn('Write to tess@example.com.')).toEqual(['mailto:tess@example.com']);
});

test('takes no street address for a number', () => {
  expect(urlsIn('Knock at 4700 Meadow Ln, 78701')).toEqual([]);
});

import { destinationOfLink } from './destination';

const SERVER = 'https://wagabout.example';
const ID = '0b6f1f0e-5d0c-4c57-9a55-3f1f6f7a2c11';

test.each([
  [`wagabout://e/${ID}`, { type: 'event', id: ID }],
  [`wagabout:///p/${ID}`, { type: 'place', id: ID }],
  ['wagabout://i/aB3_x-9', { type: 'invite', code: 'aB3_x-9' }],
  [`${SERVER}/i/aB3_x-9?utm_source=sms`, { type: 'invite', code: 'aB3_x-9' }],
  [`https://Wagabout.example/e/${ID.toUpperCase()}/#top`, { type: 'event', id: ID }],
  [`${SERVER}/e/${ID.slice(0, 20)}`, { type: 'broken_link' }],
])('reads %s', (link, destination) => {
  expect(destinationOfLink(link, SERVER)).toEqual(destination);
});

test.each([
  'wagabout://',
  'app.wagabout:/sign-in?code=abc&state=/i/abc',
  `${SERVER}/e/${ID}/calendar.ics`,
  `${SERVER}.other.example/e/${ID}`,
  `https://other.example/e/${ID}`,
])('ignores %s', (link) => {
  expect(destinationOfLink(link, SERVER)).toBeNull();
});

import { splitLinks } from './links';

test.each([
  ['See rescue.org/walk.', ['https://rescue.org/walk']],
  ['(http://a.example.com/x?y=1)', ['http://a.example.com/x?y=1']],
  ['🐕 www.parks.gov\nand dogs.com!', ['https://www.parks.gov', 'https://dogs.com']],
  ['javascript:alert(1) file:///photo.jpg sam@example.com', []],
  ['Meet at 10.30, ok?', []],
])('%j keeps every character and links to %j', (text, urls) => {
  const parts = splitLinks(text);

  expect(parts.map((part) => part.text).join('')).toBe(text);
  expect(parts.map((part) => part.url).filter(Boolean)).toEqual(urls);
});

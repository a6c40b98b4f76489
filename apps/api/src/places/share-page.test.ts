import { expect, test } from 'vitest';
import { signedOut } from '../testing/client.ts';
import { newOwner } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const pageOf = async ({ shareUrl }) => (await signedOut.get(new URL(shareUrl).pathname)).body;

test('a place’s page opens the app', async () => {
  const place = await newPlace(await newOwner());

  expect(await pageOf(place)).toContain(`href="wagabout://p/${place.id}"`);
});

test('an owner’s text stays text on a place’s page', async () => {
  const place = await newPlace(await newOwner(), { name: '<b>Oak</b>', policy: '<i>Leash</i>' });

  const page = await pageOf(place);

  expect(page).toContain('&lt;b&gt;Oak');
  expect(page).not.toMatch(/<[bi]>/);
});

test('answers a cut-off share link with a page', async () => {
  const reply = await signedOut.get('/p/1234');

  expect(reply).toMatchObject({ status: 404, body: expect.stringContaining('isn’t on the map') });
});

import { collectFrom, rssFeed } from '@wagabout/api/testing/feeds';
import { newOwner } from '@wagabout/api/testing/owners';
import { shown, tap, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';
import { expectStored } from './support/storage';

async function openNews() {
  await collectFrom(rssFeed());
  const phone = await openAppAs(await newOwner());
  await tapThrough('More', 'News');
  return phone;
}

test('an article opens in the browser', async () => {
  const phone = await openNews();

  await tap('Loose-leash walking');

  expect(phone.opened).toEqual(['https://bark.example/leash']);
});

test('news is still there after a restart with no network', async () => {
  const phone = await openNews();
  await expectStored(phone, 'Loose-leash walking');

  await phone.setOnline(false);
  await phone.restart();
  await tapThrough('More', 'News');

  expect(await shown('Loose-leash walking')).toBeOnTheScreen();
  expect(await shown(/^You’re offline\. Last updated/)).toBeOnTheScreen();
});

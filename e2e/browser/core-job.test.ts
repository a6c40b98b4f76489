import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchBrowser, openPreview } from './support/browser.ts';
import { startDev } from './support/dev-run.ts';

let dev;
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
  dev = await startDev();
});

afterAll(async () => {
  await browser?.close();
  await dev?.stop();
});

async function windowOf(login) {
  const window = await openPreview(browser, dev.previewUrl);
  await window.signInAs(login);
  return window;
}

test('in two windows, an owner finds a dog 3 km away, wags, and chats live with its owner', async () => {
  const sam = await windowOf('Sam');
  const priya = await windowOf('Priya');
  await priya.tap(/^Inbox/, /^Sam/);

  await sam.scrollTo('Pepper');
  await sam.tap('Pepper');
  await sam.shown('Pepper’s owner');
  await sam.shown('3 km');
  await sam.tap('Wag', 'Message');
  await sam.type('Message', 'Park at six?');
  await sam.tap('Send');
  await priya.shown('Park at six?');
  await priya.type('Message', 'See you there');
  await priya.tap('Send');

  expect(await sam.shown('See you there')).toContain('See you there');
});

import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { signedOut } from '../testing/client.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests({ settings: { APP_STORE_URL: 'https://apps.example/wagabout' } });

test('the landing page offers only the stores whose links are set', async () => {
  const { body } = await signedOut.get('/');

  expect(body).toContain('href="https://apps.example/wagabout">Get it for iPhone');
  expect(body).not.toContain('Android');
});

test('a page’s policy allows its own styles and no script', async () => {
  const { body, headers } = await signedOut.get('/');
  const [, styles] = body.match(/<style>(.*)<\/style>/s);

  expect(headers.get('content-security-policy')).toContain(
    `default-src 'none'; style-src 'sha256-${hash('sha256', styles, 'base64')}'`,
  );
  expect(headers.get('content-security-policy')).not.toContain('script-src');
});

test('serves the icon that link previews use', async () => {
  const { body } = await signedOut.get('/icon.png');

  expect(body.subarray(1, 4).toString()).toBe('PNG');
});

test.each([
  ['/terms', 'no tolerance for objectionable content'],
  ['/privacy', 'Deleting your account'],
  ['/credits', 'CC BY 4.0'],
])('the footer leads to %s, which needs no sign-in', async (path, words) => {
  expect((await signedOut.get('/')).body).toContain(`href="https://wagabout.example${path}"`);
  expect((await signedOut.get(path)).body).toContain(words);
});

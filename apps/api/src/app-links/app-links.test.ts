import { expect, test } from 'vitest';
import { signedOut } from '../testing/client.ts';
import { serverForTests } from '../testing/server.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

serverForTests({
  settings: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: FINGERPRINT },
});

test('tells iOS which app opens an invitation', async () => {
  const { body } = await signedOut.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.wagabout'], components: expect.arrayContaining([{ '/': '/i/*' }]) },
  ]);
});

test('tells Android which signed app opens links', async () => {
  const { body } = await signedOut.get('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'app.wagabout', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

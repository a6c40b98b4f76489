import { UnsecuredJWT, decodeJwt, generateKeyPair } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createIdTokenVerifier } from '../platform/id-tokens.ts';
import { clientFor, signedOut } from '../testing/client.ts';
import { startIssuer } from '../testing/issuer.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();
let issuer;

beforeEach(async () => {
  issuer = await startIssuer();
  server.context.verifyIdToken = createIdTokenVerifier(issuer.url, ['ios-app', 'android-app']);
});

const signInWith = async (idToken) => signedOut.post('/auth/session', { idToken: await idToken });

test('the first sign-in makes an owner who has onboarding ahead', async () => {
  const { body } = await signInWith(issuer.sign());

  expect(await clientFor(body.token).get('/me')).toMatchObject({
    status: 200,
    body: { id: body.user.id, role: 'owner', onboardingStep: 'profile', radiusKm: 10 },
  });
});

test('one person has the same account on iPhone and Android', async () => {
  const onIphone = await signInWith(issuer.sign({ aud: 'ios-app' }));
  const onAndroid = await signInWith(issuer.sign({ aud: 'android-app' }));

  expect(onAndroid.body.user.id).toBe(onIphone.body.user.id);
});

test.each([
  ['for another app', { aud: 'other-app' }],
  ['from another issuer', { iss: 'https://other.example' }],
  ['that has expired', { exp: Date.now() / 1000 - 60 }],
  ['that never expires', { exp: undefined }],
  ['that names nobody', { sub: undefined }],
])('a token %s gets 401', async (_fault, claims) => {
  expect((await signInWith(issuer.sign(claims))).status).toBe(401);
});

test.each(['current', 'unknown'])(
  'a token signed with a wrong key named “%s” gets 401',
  async (kid) => {
    const { privateKey: key } = await generateKeyPair('ES256');

    expect((await signInWith(issuer.sign({}, { key, kid }))).status).toBe(401);
  },
);

test('a token with no signature gets 401', async () => {
  const unsigned = new UnsecuredJWT(decodeJwt(await issuer.sign())).encode();

  expect((await signInWith(unsigned)).status).toBe(401);
});

test('text that is no token gets 401', async () => {
  expect((await signInWith('hello')).status).toBe(401);
});

test('sign-in gets 503 while the provider is down, and works once it is back', async () => {
  issuer.isDown = true;
  expect((await signInWith(issuer.sign())).status).toBe(503);

  issuer.isDown = false;
  expect((await signInWith(issuer.sign())).status).toBe(200);
});

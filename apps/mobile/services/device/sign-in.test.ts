import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createSignInProvider } from './sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));

const DISCOVERY_URL = 'https://provider.example/.well-known/openid-configuration';
const TOKEN_URL = 'https://provider.example/token';

let replies;

beforeEach(() => {
  replies = {
    [DISCOVERY_URL]: {
      authorization_endpoint: 'https://provider.example/authorize',
      token_endpoint: TOKEN_URL,
    },
    [TOKEN_URL]: { access_token: 'unused', id_token: 'the-id-token' },
  };
  globalThis.fetch = jest.fn(async (url) => ({
    headers: new Headers(),
    json: async () => replies[url],
  }));
  providerRedirectsWith({ code: 'the-code' });
});

afterEach(() => jest.useRealTimers());

function providerRedirectsWith(params) {
  openAuthSessionAsync.mockImplementation(async (pageUrl, redirectUri) => {
    const state = new URL(pageUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

const signIn = (issuer = 'https://provider.example') =>
  createSignInProvider({ issuer, clientId: 'wagabout', providerName: 'Acme' }).requestIdToken();

const pageParams = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

test('gives the provider’s ID token', async () => {
  expect(await signIn()).toBe('the-id-token');
});

test('asks to come back on the app id’s own scheme', async () => {
  await signIn();

  expect(pageParams().get('redirect_uri')).toBe('app.wagabout:/sign-in');
});

test('trades the code with the verifier that its challenge was made from', async () => {
  await signIn();

  const exchange = new URLSearchParams(fetch.mock.lastCall[1].body);
  const challenge = createHash('sha256').update(exchange.get('code_verifier')).digest('base64url');
  expect(exchange.get('code')).toBe('the-code');
  expect(pageParams().get('code_challenge')).toBe(challenge);
});

test('finds a provider whose issuer ends in a slash', async () => {
  expect(await signIn('https://provider.example/')).toBe('the-id-token');
});

test.each(['cancel', 'dismiss'])('closing the page (%s) is no error', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await signIn()).toBeNull();
});

test('saying no on the provider’s page is no error', async () => {
  providerRedirectsWith({ error: 'access_denied' });

  expect(await signIn()).toBeNull();
});

test('refuses a redirect that answers another request', async () => {
  providerRedirectsWith({ code: 'the-code', state: 'another' });

  await expect(signIn()).rejects.toMatchObject({ code: 'state_mismatch' });
});

test('gives up on a silent provider after 15 seconds', async () => {
  jest.useFakeTimers();
  fetch.mockReturnValue(new Promise(() => {}));

  const failure = signIn().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await failure).message).toMatch(/timed out/);
});

import appConfig from './app.config';
import { setBuildSettings } from './testing/build-settings';

beforeEach(() => setBuildSettings());

test.each(['SERVER_URL', 'OIDC_ISSUER', 'OIDC_CLIENT_ID', 'MAPBOX_TOKEN'])(
  'a build without %s fails and names it',
  (name) => {
    delete process.env[name];

    expect(appConfig).toThrow(`Set ${name} to`);
  },
);

test('a secret Mapbox token is kept out of the app', () => {
  process.env.MAPBOX_TOKEN = 'sk.example';

  expect(appConfig).toThrow('a public Mapbox token');
});

test('claims links on the server’s own host', () => {
  const { ios, android } = appConfig();

  expect(ios.associatedDomains).toEqual(['applinks:wagabout.example']);
  expect(android.intentFilters[0].data).toContainEqual({
    scheme: 'https',
    host: 'wagabout.example',
    pathPrefix: '/i/',
  });
});

test('claims no links for a development server, which phones could not verify', () => {
  setBuildSettings({ SERVER_URL: 'http://192.168.1.20:4000' });

  const { ios, android } = appConfig();

  expect(ios.associatedDomains).toBeUndefined();
  expect(android.intentFilters).toBeUndefined();
});

test('answers on the scheme that the sign-in provider redirects to', () => {
  expect(appConfig().scheme).toContain('app.wagabout');
});

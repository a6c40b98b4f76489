import appConfig from './app.config';

beforeEach(() => {
  Object.assign(process.env, {
    SERVER_URL: 'https://wagabout.example',
    OIDC_ISSUER: 'https://provider.example',
    OIDC_CLIENT_ID: 'wagabout',
    MAPBOX_TOKEN: 'pk.example',
  });
});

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

import type { ExpoConfig } from 'expo/config';

const BUILD_SETTINGS = ['SERVER_URL', 'OIDC_ISSUER', 'OIDC_CLIENT_ID', 'MAPBOX_TOKEN'];

const missing = BUILD_SETTINGS.filter((name) => !process.env[name]);
if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} before building the app.`);

const config: ExpoConfig = {
  name: 'Wagabout',
  slug: 'wagabout',
  version: '1.0.0',
  scheme: 'wagabout',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.wagabout' },
  android: { package: 'app.wagabout' },
  experiments: { reactCompiler: true },
  extra: {
    serverUrl: process.env.SERVER_URL,
    issuer: process.env.OIDC_ISSUER,
    clientId: process.env.OIDC_CLIENT_ID,
    providerName: process.env.OIDC_PROVIDER_NAME || 'your account',
    mapboxToken: process.env.MAPBOX_TOKEN,
  },
};

export default config;

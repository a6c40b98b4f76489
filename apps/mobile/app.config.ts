import identity from '@wagabout/contract/app-identity.json';
import type { ExpoConfig } from 'expo/config';
import privacyManifests from './privacy-manifest.json';

const BRAND = '#0a7d5a';

function setting(name: string, pattern: RegExp, expected: string): string {
  const value = process.env[name]?.trim() ?? '';
  if (!pattern.test(value)) throw new Error(`Set ${name} to ${expected} before building the app.`);
  return value;
}

export default function appConfig(): ExpoConfig {
  const extra = {
    serverUrl: setting('SERVER_URL', /^https?:\/\/\S+$/, 'the server’s address'),
    issuer: setting('OIDC_ISSUER', /^https?:\/\/\S+$/, 'the sign-in provider’s address'),
    clientId: setting('OIDC_CLIENT_ID', /^[^\s,]+$/, 'this platform’s client id'),
    providerName: process.env.OIDC_PROVIDER_NAME || 'your account',
    // A secret token starts with sk., and anyone could read it out of the app.
    mapboxToken: setting('MAPBOX_TOKEN', /^pk\./, 'a public Mapbox token (pk.…)'),
  };
  const { protocol, hostname: host } = new URL(extra.serverUrl);
  // Phones verify links only over https, and a free Apple account cannot sign a claim to one.
  const claimsLinks = protocol === 'https:';
  const androidLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: identity.linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };

  return {
    name: 'Wagabout',
    slug: 'wagabout',
    version: '1.0.0',
    // Links use the first, and the sign-in provider comes back on the second.
    scheme: ['wagabout', identity.appId],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    experiments: { reactCompiler: true },
    extra,
    ios: {
      bundleIdentifier: identity.appId,
      associatedDomains: claimsLinks ? [`applinks:${host}`] : undefined,
      config: { usesNonExemptEncryption: false },
      privacyManifests,
    },
    android: {
      package: identity.appId,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark-monochrome.png',
        backgroundColor: BRAND,
      },
      // A backup would carry one account's cached chats onto another phone.
      allowBackup: false,
      // Libraries declare these for features that Wagabout does not use.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
      intentFilters: claimsLinks ? [androidLinks] : undefined,
    },
    plugins: [
      '@rnmapbox/maps',
      'expo-background-task',
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Wagabout uses the camera when you take a photo for a dog, a chat or a report.',
          photosPermission:
            'Wagabout uploads only the photos that you choose for a dog, a chat or a report.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Wagabout uses your location to show dogs, places, events and lost-dog alerts near you. Other owners see only a rough distance.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification.png', color: BRAND, enableRemoteNotifications: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND },
      ],
    ],
  };
}

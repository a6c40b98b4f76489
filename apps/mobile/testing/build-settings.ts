/** Gives app.config.ts all that a release build needs. */
export function setBuildSettings(changes = {}) {
  Object.assign(process.env, {
    SERVER_URL: 'https://wagabout.example',
    OIDC_ISSUER: 'https://provider.example',
    OIDC_CLIENT_ID: 'wagabout',
    OIDC_PROVIDER_NAME: 'Acme',
    MAPBOX_TOKEN: 'pk.example',
    ...changes,
  });
}

export const DEV_CLIENT_ID = 'wagabout-dev';
export const DEV_PROVIDER_NAME = 'OpenID';

const firstPort = Number(process.env.DEV_PORT || 4000);

export const PORTS = { server: firstPort, provider: firstPort + 1, preview: firstPort + 2 };

/** Loopback, unless a phone on the same network has to reach the server and the provider. */
export const HOST = process.env.DEV_HOST || '127.0.0.1';

export const SERVER_URL = `http://${HOST}:${PORTS.server}`;
export const PROVIDER_URL = `http://${HOST}:${PORTS.provider}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

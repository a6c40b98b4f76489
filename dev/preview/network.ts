import type { Connectivity, OpenSocket } from '@/services/network';

export const connectivity: Connectivity = {
  onChange(handler) {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => handler(navigator.onLine), { signal: listening.signal });
    }
    handler(navigator.onLine);
    return () => listening.abort();
  },
};

/** A browser's socket cannot carry a header, so the dev server takes the token from the query. */
export const openSocket: OpenSocket = (url, token) => new WebSocket(`${url}?token=${token}`);

const realFetch = globalThis.nodeNetwork.fetch;

/** Hands each request to `handle`, which may `send` it on, until `restoreNetwork` or the next test. */
export function interceptRequests(handle) {
  globalThis.fetch = async (url, options) =>
    handle({ ...options, url, send: () => realFetch(url, options) });
}

export function restoreNetwork() {
  globalThis.fetch = realFetch;
}

export const loseConnection = () => Promise.reject(new TypeError('Network request failed'));

export const neverAnswer = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

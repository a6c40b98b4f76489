import { once } from 'node:events';
import { request } from 'node:http';
import { onTestFinished } from 'vitest';

/**
 * Sends the start of a POST's body, and never its end. Resolves once the server has the request.
 * `outcome` is the status, or 'closed' when the server hangs up without one.
 */
export async function beginRequest(url, { token, type = 'application/json', start }) {
  const sent = request(url, {
    method: 'POST',
    headers: {
      'content-type': type,
      expect: '100-continue',
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const abandon = () => void sent.destroy();
  onTestFinished(abandon);
  const outcome = new Promise((resolve) => {
    sent.on('response', ({ statusCode }) => resolve(statusCode));
    sent.on('error', () => resolve('closed'));
  });
  await once(sent, 'continue');
  sent.write(start);
  return { outcome, abandon };
}

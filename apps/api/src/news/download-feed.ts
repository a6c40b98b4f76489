import { MIMEType } from 'node:util';
import { decodeBuffer } from 'encoding-sniffer';
import { getStreamAsBuffer } from 'get-stream';

const TIME_LIMIT_MS = 15_000;
const MAX_BYTES = 5 * 1024 * 1024;

/** A feed's text, in the encoding that it declares. */
export async function downloadFeed(url: string, timeLimitMs = TIME_LIMIT_MS): Promise<string> {
  const response = await fetch(url, {
    headers: { 'user-agent': 'Wagabout feed reader' },
    signal: AbortSignal.timeout(timeLimitMs),
  });
  if (!response.ok || !response.body) throw new Error(`It answered with status ${response.status}`);

  const bytes = await getStreamAsBuffer(response.body, { maxBuffer: MAX_BYTES });
  const type = new MIMEType(response.headers.get('content-type') || 'application/xml');
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: type.params.get('charset') ?? undefined,
    defaultEncoding: 'utf-8',
  });
}

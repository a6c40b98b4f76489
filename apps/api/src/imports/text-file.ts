import { createReadStream } from 'node:fs';
import { Readable, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { DecodeStream } from 'encoding-sniffer';
import { ensureString } from 'ensure-string';
import { noop } from 'es-toolkit';

export interface TextFile {
  name: string;
  /** Its text from the start. An error in any stage reaches whoever reads the stream. */
  open(): Readable;
}

function bytesOf(name: string): Readable {
  const bytes = createReadStream(name);
  return /\.gz$/i.test(name) ? pipeline(bytes, createGunzip(), noop) : bytes;
}

/** For a file of any size, in UTF-8 or UTF-16. */
export function streamedFile(name: string): TextFile {
  return {
    name,
    open: () => pipeline(bytesOf(name), new DecodeStream({ defaultEncoding: 'utf-8' }), noop),
  };
}

/** Also reads Excel's Windows-1252, which only the whole of a file tells from UTF-8. */
export async function wholeFile(name: string): Promise<TextFile> {
  const text = ensureString(await buffer(bytesOf(name)));
  return { name, open: () => Readable.from(text) };
}

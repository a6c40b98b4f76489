import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';

/** An error in any stage reaches whoever reads the stream. */
export function openFile(file: string): Readable {
  const bytes = createReadStream(file);
  return /\.gz$/i.test(file) ? pipeline(bytes, createGunzip(), noop) : bytes;
}

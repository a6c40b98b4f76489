import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { DecodeStream } from 'encoding-sniffer';
import { noop } from 'es-toolkit';
import { detect } from 'jschardet';

/** Excel saves the second. A byte-order mark, as UTF-16 has, overrules both. */
const ENCODINGS_WITHOUT_A_MARK = ['utf-8', 'windows-1252'];
const SAMPLE_CHUNKS = 3;

export interface TextFile {
  name: string;
  /** Its text from the start. An error in any stage reaches whoever reads the stream. */
  open(): Readable;
}

function bytesOf(name: string): Readable {
  const bytes = createReadStream(name);
  return /\.gz$/i.test(name) ? pipeline(bytes, createGunzip(), noop) : bytes;
}

/** Plain ASCII says nothing of an encoding, and the first accent may be a million rows down. */
async function sampleOf(name: string): Promise<Buffer> {
  const chunks = bytesOf(name).filter((chunk: Buffer) => !isAscii(chunk));
  return Buffer.concat(await chunks.take(SAMPLE_CHUNKS).toArray());
}

/** Streams a file of any size. */
export async function textFile(name: string): Promise<TextFile> {
  const { encoding } = detect(await sampleOf(name), { detectEncodings: ENCODINGS_WITHOUT_A_MARK });
  const options = { userEncoding: encoding ?? undefined, defaultEncoding: 'utf-8' };
  return { name, open: () => pipeline(bytesOf(name), new DecodeStream(options), noop) };
}

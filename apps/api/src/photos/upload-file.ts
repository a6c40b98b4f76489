import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { invalid } from '../platform/errors.ts';

function refuseMalformed(): never {
  throw invalid({ file: 'Send one photo in the multipart field “file”.' });
}

async function saveUpload(request: FastifyRequest, file: string): Promise<void> {
  const part = await request.file().catch(refuseMalformed);
  if (part?.fieldname !== 'file') refuseMalformed();

  part.file.once('limit', () => part.file.destroy());
  await pipeline(part.file, createWriteStream(file)).catch((error: NodeJS.ErrnoException) => {
    // The rest is read and dropped, since some senders look at no reply until they have sent all.
    request.raw.unpipe().resume();
    if (part.file.truncated) throw invalid({ file: 'Choose a photo of 5 MB or less.' });
    const diskIsAtFault = error.syscall !== undefined;
    if (diskIsAtFault) throw error;
    refuseMalformed();
  });
}

/** Hands the upload over as a temporary file, so that any number can wait without using memory. */
export async function withUpload<Result>(
  request: FastifyRequest,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'wagabout-upload-'));
  try {
    const file = path.join(folder, 'photo');
    await saveUpload(request, file);
    return await work(file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

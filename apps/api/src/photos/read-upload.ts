import type { FastifyRequest } from 'fastify';
import { invalid } from '../platform/errors.ts';

const HOW_TO_SEND = 'Send one photo in the multipart field “file”.';

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    const tooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw invalid({ file: tooLarge ? 'Choose a photo of 5 MB or less.' : HOW_TO_SEND });
  }
  throw invalid({ file: HOW_TO_SEND });
}

import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';

export const PHOTO_LIMITS = { edgePixels: 1600, bytes: 5 * 1024 * 1024 } as const;

export const photoKeySchema = z.uuid('Add a photo.').toLowerCase();

const photoSizeSchema = z.enum(['full', 'thumb']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoEndpoints = {
  upload: {
    summary: 'Stores the JPEG, PNG or WebP sent in the multipart field `file`.',
    method: 'POST',
    path: '/media',
    access: 'owner',
    rateLimit: 'uploads',
    response: z.object({ key: photoKeySchema }),
    status: 201,
  },
  get: {
    summary: 'Gives a photo, or its thumbnail.',
    method: 'GET',
    path: '/media/:key',
    access: 'owner',
    params: z.object({ key: photoKeySchema }),
    query: z.object({ size: photoSizeSchema.default('full') }),
    response: { contentType: 'image/jpeg' },
  },
} satisfies Endpoints;

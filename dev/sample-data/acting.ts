import path from 'node:path';
import { authenticate, signIn } from '@wagabout/api/accounts/sessions';
import { uploadPhoto } from '@wagabout/api/photos/photos';
import type { Context } from '@wagabout/api/platform/context';
import type { Viewer } from '@wagabout/api/platform/viewer';
import sharp from 'sharp';

/** Signs in as a sample owner. Their subject at the provider is their name in lower case. */
export async function actAs(context: Context, name: string): Promise<Viewer> {
  const trusting: Context = { ...context, verifyIdToken: async (subject) => subject };
  const { token } = await signIn(trusting, name.toLowerCase());
  return authenticate(context, `Bearer ${token}`);
}

/** In minutes, for `minutesAgo`. */
export const HOUR = 60;
export const DAY = 24 * HOUR;

export function minutesAgo(context: Context, minutes: number): Context {
  return { ...context, clock: { now: () => new Date(Date.now() - minutes * 60_000) } };
}

/** Uploads one of the drawings in art/, and resolves to its photo key. */
export async function uploadArt(
  context: Context,
  viewer: Viewer,
  name: string,
  mirrored = false,
): Promise<string> {
  const drawing = sharp(path.join(import.meta.dirname, 'art', `${name}.svg`));
  const bytes = await drawing.resize(800).flop(mirrored).jpeg({ quality: 95 }).toBuffer();
  return (await uploadPhoto(context, viewer, bytes)).key;
}

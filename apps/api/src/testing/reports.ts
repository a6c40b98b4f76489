import { bodyOf } from './client.ts';
import { newPhoto } from './photos.ts';
import { AUSTIN } from './points.ts';

export async function reportFields(reporter, fields = {}) {
  return {
    type: 'lost',
    photoKey: fields.photoKey ?? (await newPhoto(reporter)),
    description: 'Black and tan, green collar.',
    lastSeenPoint: AUSTIN,
    lastSeenAt: new Date().toISOString(),
    ...fields,
  };
}

/** Resolves to the reply, refusal or not. */
export const postReport = async (reporter, fields) =>
  reporter.post('/reports', await reportFields(reporter, fields));

export const newReport = async (reporter, fields) => bodyOf(await postReport(reporter, fields));

export const newReports = (reporter, count) =>
  Promise.all(Array.from({ length: count }, () => newReport(reporter)));

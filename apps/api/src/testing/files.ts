import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Resolves to the path of a file that lasts until the test ends. */
export async function scratchFile(name, content) {
  const folder = await mkdtemp(path.join(tmpdir(), 'wagabout-file-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, name);
  await writeFile(file, content);
  return file;
}

export const pointFeature = (properties, { lat, lng }) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lng, lat] },
});

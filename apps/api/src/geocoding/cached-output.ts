import { execFile } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';
import manifest from '../../package.json' with { type: 'json' };

/** Renames it into place, so that a server starting at the same moment never reads half a file. */
async function save(file: string, text: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, text, { flush: true });
  await rename(draft, file);
}

/** What a slow script prints. It runs again only when it, or a dependency's version, has changed. */
export async function cachedOutputOf(script: string, cacheFolder: string): Promise<string> {
  const inputs = [await readFile(script, 'utf8'), manifest.dependencies];
  const file = path.join(cacheFolder, hash('sha256', JSON.stringify(inputs)));
  if (existsSync(file)) return readFile(file, 'utf8');

  const { stdout } = await promisify(execFile)(process.execPath, [script], { maxBuffer: Infinity });
  // A read-only installation just runs the script at each start.
  await save(file, stdout).catch(noop);
  return stdout;
}

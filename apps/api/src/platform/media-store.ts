import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  save(name: string, bytes: Buffer): Promise<void>;
  /** Resolves to undefined when there is no such file. */
  read(name: string): Promise<Buffer | undefined>;
  /** Does nothing when the file is already gone. */
  remove(name: string): Promise<void>;
}

export function createDiskMediaStore(directory: string): MediaStore {
  // Spread over subfolders, since one folder of millions of files is slow to list and back up.
  const pathOf = (name: string): string => path.join(directory, name.slice(0, 2), name);

  return {
    async save(name, bytes) {
      await mkdir(path.dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), bytes, { flush: true });
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}

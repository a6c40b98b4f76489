import { Directory, File, Paths } from 'expo-file-system';

interface CacheFolder {
  /** Resolves to the file's URI. */
  save(fileName: string, bytes: Uint8Array): Promise<string>;
  remove(): void;
}

/** A folder in the app's cache, which the system may empty when it needs the room. */
export function cacheFolder(name: string): CacheFolder {
  return {
    async save(fileName, bytes) {
      const file = new File(Paths.cache, name, fileName);
      file.create({ intermediates: true, overwrite: true });
      await file.write(bytes);
      return file.uri;
    },
    remove() {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    },
  };
}

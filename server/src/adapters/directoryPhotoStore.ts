import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from '../services.ts';

export function createDirectoryPhotoStore(rootDirectory: string): PhotoStore {
  const getFilePath = (key: string) => path.join(rootDirectory, key);
  return {
    async put(key, bytes) {
      await mkdir(path.dirname(getFilePath(key)), { recursive: true, mode: 0o700 });
      await writeFile(getFilePath(key), bytes, { mode: 0o600, flush: true });
    },
    async get(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: (key) => rm(getFilePath(key), { force: true }),
  };
}

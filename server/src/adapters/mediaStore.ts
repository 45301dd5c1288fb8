import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  getFilePath(key: string): string;
  /** Resolves also when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

export async function createFileMediaStore(directory: string): Promise<MediaStore> {
  await mkdir(directory, { recursive: true });
  const getFilePath = (key: string) => path.resolve(directory, key);
  return {
    getFilePath,
    writeFile: (key, content) => writeFile(getFilePath(key), content, { flush: true }),
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}

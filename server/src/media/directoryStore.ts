import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { getErrorCode } from '../database/errors';
import type { MediaStore } from './store';

export function createDirectoryStore(rootDirectory: string): MediaStore {
  // The two-character level keeps any one directory small.
  const getPath = (mediaId: string, fileName = '') =>
    join(rootDirectory, mediaId.slice(0, 2), mediaId, fileName);

  return {
    async putFile(mediaId, fileName, sourcePath) {
      const partialPath = getPath(mediaId, `${randomUUID()}.partial`);
      await mkdir(getPath(mediaId), { recursive: true });
      try {
        await pipeline(
          createReadStream(sourcePath),
          createWriteStream(partialPath, { flush: true }),
        );
        await rename(partialPath, getPath(mediaId, fileName));
      } finally {
        await rm(partialPath, { force: true });
      }
    },
    async getFileSize(mediaId, fileName) {
      try {
        return (await stat(getPath(mediaId, fileName))).size;
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return null;
        throw error;
      }
    },
    openFile: async (mediaId, fileName, range) =>
      createReadStream(getPath(mediaId, fileName), range),
    deleteFile: (mediaId, fileName) => rm(getPath(mediaId, fileName), { force: true }),
    deleteAllFiles: mediaId => rm(getPath(mediaId), { recursive: true, force: true }),
  };
}

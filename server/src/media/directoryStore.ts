import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { getErrorCode } from '../database/errors';
import type { MediaStore } from './store';

// A copy holds one of libuv's four threads, which compression and the log also need.
const limitCopies = pLimit(2);

async function copyAndFlush(sourcePath: string, targetPath: string): Promise<void> {
  await copyFile(sourcePath, targetPath);
  const file = await open(targetPath, 'r+');
  await file.sync().finally(() => file.close());
}

export function createDirectoryStore(rootDirectory: string): MediaStore {
  // The two-character level keeps any one directory small.
  const getPath = (mediaId: string, fileName = '') =>
    join(rootDirectory, mediaId.slice(0, 2), mediaId, fileName);

  return {
    async putFile(mediaId, fileName, sourcePath) {
      const partialPath = getPath(mediaId, `${randomUUID()}.partial`);
      await mkdir(getPath(mediaId), { recursive: true });
      try {
        await limitCopies(copyAndFlush, sourcePath, partialPath);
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

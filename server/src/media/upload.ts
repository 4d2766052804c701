import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { deleteExcessUploads } from './cleanup';
import { preparePhoto } from './photo';
import { receiveUpload } from './receiveUpload';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { probeVideo } from './videoProbe';

/** A video's upload is stored under this name until it is transcoded. No route serves it. */
export const ORIGINAL_FILE_NAME = 'original';

export function uploadMedia(
  { db, adapters }: Context,
  { userId }: Caller,
  request: FastifyRequest,
): Promise<{ id: string }> {
  return runInTemporaryDirectory(async directory => {
    const originalPath = join(directory, ORIGINAL_FILE_NAME);
    const kind = await receiveUpload(request, originalPath);
    const video = kind === 'video' ? await probeVideo(originalPath) : null;
    const fileNames = video ? [ORIGINAL_FILE_NAME] : await preparePhoto(originalPath, directory);

    // The row comes first, so that the clean-up job finds the files of an interrupted upload.
    const id = randomUUID();
    await db.insertInto('media').values({ id, userId, kind }).execute();
    for (const fileName of fileNames) {
      await adapters.mediaStore.putFile(id, fileName, join(directory, fileName));
    }
    if (video) {
      await db
        .insertInto('videos')
        .values({ mediaId: id, durationSec: video.durationSec })
        .execute();
    }
    await deleteExcessUploads(db, userId);
    return { id };
  });
}

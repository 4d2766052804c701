import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import type { Database } from '../../server/src/database/connection';
import type { VideoStatus } from '../../server/src/database/schema';

export function isFfmpegInstalled(): boolean {
  return ['ffmpeg', 'ffprobe'].every(tool => spawnSync(tool, ['-version']).status === 0);
}

export async function runFfmpeg(args: string[]): Promise<void> {
  await promisify(execFile)('ffmpeg', ['-loglevel', 'error', '-y', ...args]);
}

/** Inserts the rows of an unattached video without any file, and returns its media id. */
export async function insertVideo(
  db: Database,
  userId: string,
  video: { durationSec: number; status: VideoStatus },
): Promise<string> {
  const mediaId = randomUUID();
  await db.insertInto('media').values({ id: mediaId, userId, kind: 'video' }).execute();
  await db
    .insertInto('videos')
    .values({ mediaId, ...video })
    .execute();
  return mediaId;
}

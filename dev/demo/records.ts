import { join } from 'node:path';
import { recordRoutes, type RecordDecision } from '@traction/core/api/records';
import { HOUR_MS } from '@traction/core/duration';
import { runInTemporaryDirectory } from '../../server/src/media/temporaryDirectory';
import type { DevAthlete } from '../server/apiClient';
import { insertVideo, isFfmpegInstalled } from '../server/videos';
import type { DemoWorld } from './demoWorld';
import { CLIP_DURATION_SEC, renderRecordClip } from './recordClip';

interface DemoRecord {
  /** 0 is the default test login, and the other athletes follow. */
  athleteIndex: number;
  skillId: string;
  value: number;
  decision: RecordDecision | null;
}

interface Clip {
  directory: string;
  /** Empty when ffmpeg is not installed. */
  fileNames: string[];
}

const RECORD_INTERVAL_MS = 11 * HOUR_MS;

// Made-up values by athlete index. 0 means no record.
const VALIDATED_VALUES = {
  'swing-360': [0, 0, 3, 0, 5, 0, 1],
  'pistol-squat': [7, 14, 0, 18, 0, 9],
  planche: [0, 0, 11, 0, 6, 0, 0, 0, 3],
  dip: [42, 0, 0, 0, 0, 0, 35, 22],
  handstand: [8, 34, 0, 27, 0, 0, 0, 21],
  'pull-up': [22, 17, 33, 0, 26, 13],
  'muscle-up': [4, 6, 16, 0, 11, 0, 0, 0, 8],
  'front-lever': [17, 21, 31, 9, 26, 6, 12],
};

// Oldest first.
const RECORDS: DemoRecord[] = [
  ...Object.entries(VALIDATED_VALUES)
    .flatMap(([skillId, values]) =>
      values.map((value, athleteIndex): DemoRecord => ({
        athleteIndex,
        skillId,
        value,
        decision: { decision: 'approve' },
      })),
    )
    .filter(({ value }) => value > 0)
    // Interleaves skills and athletes in the feed.
    .sort((a, b) => (a.value % 7) - (b.value % 7)),
  {
    athleteIndex: 0,
    skillId: 'back-lever',
    value: 9,
    decision: { decision: 'reject', reason: 'The feet are out of frame (demo)' },
  },
  { athleteIndex: 3, skillId: 'front-lever', value: 14, decision: null },
  { athleteIndex: 6, skillId: 'muscle-up', value: 7, decision: null },
  { athleteIndex: 0, skillId: 'l-sit', value: 24, decision: null },
];

async function copyClip({ server }: DemoWorld, athlete: DevAthlete, clip: Clip): Promise<string> {
  const { db, adapters } = server.context;
  const status = clip.fileNames.length > 0 ? 'ready' : 'failed';
  const mediaId = await insertVideo(db, athlete.id, { durationSec: CLIP_DURATION_SEC, status });
  await Promise.all(
    clip.fileNames.map(name =>
      adapters.mediaStore.putFile(mediaId, name, join(clip.directory, name)),
    ),
  );
  return mediaId;
}

/** Submits and decides through the API, then moves the record and its feed cards to `createdAt`. */
async function seedRecord(
  world: DemoWorld,
  clip: Clip,
  { athleteIndex, skillId, value, decision }: DemoRecord,
  createdAt: string,
): Promise<void> {
  const { db } = world.server.context;
  const athlete = [world.athlete, ...world.otherAthletes][athleteIndex];
  if (!athlete) throw new Error(`No demo athlete: athleteIndex=${athleteIndex}`);
  const place = athleteIndex <= 5 ? world.homePark : world.otherPlaces[0];
  const record = await athlete.call(recordRoutes.submitRecord, {
    body: { skillId, value, placeId: place?.id, mediaId: await copyClip(world, athlete, clip) },
  });
  if (decision) {
    await world.moderator.call(recordRoutes.decideRecord, {
      params: { id: record.id },
      body: decision,
    });
  }
  await db.updateTable('records').set({ createdAt }).where('id', '=', record.id).execute();
  await db
    .updateTable('activities')
    .set({ createdAt })
    .where('userId', '=', athlete.id)
    .where('createdAt', '>=', record.createdAt)
    .execute();
}

export function seedRecords(world: DemoWorld): Promise<void> {
  return runInTemporaryDirectory(async directory => {
    const fileNames = isFfmpegInstalled() ? await renderRecordClip(directory) : [];
    for (const [index, record] of RECORDS.entries()) {
      const createdAt = new Date(Date.now() - (RECORDS.length - index) * RECORD_INTERVAL_MS);
      await seedRecord(world, { directory, fileNames }, record, createdAt.toISOString());
    }
  });
}

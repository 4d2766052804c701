import { recordRoutes } from '@traction/core/api/records';
import { insertVideo } from '../../dev/server/videos';

const moderatorsByServer = new WeakMap();

/** Returns the body of `POST /records`, with a video that has rows but no file. Needs no ffmpeg. */
export async function buildRecordInput(server, athlete, { durationSec = 60, ...fields } = {}) {
  const mediaId =
    fields.mediaId ?? (await insertVideo(server.db, athlete.id, { durationSec, status: 'ready' }));
  return { skillId: 'front-lever', value: 12, ...fields, mediaId };
}

export async function createPendingRecord(server, athlete, fields = {}) {
  return athlete.call(recordRoutes.submitRecord, {
    body: await buildRecordInput(server, athlete, fields),
  });
}

export function getRecordModerator(server) {
  if (!moderatorsByServer.has(server)) moderatorsByServer.set(server, server.createModerator());
  return moderatorsByServer.get(server);
}

export async function decideRecord(server, { id }, body = { decision: 'approve' }) {
  return (await getRecordModerator(server)).call(recordRoutes.decideRecord, {
    params: { id },
    body,
  });
}

export async function revokeRecord(server, { id }, reason = 'Edited video') {
  return (await getRecordModerator(server)).call(recordRoutes.revokeRecord, {
    params: { id },
    body: { reason },
  });
}

export async function createValidatedRecord(server, athlete, fields = {}) {
  return decideRecord(server, await createPendingRecord(server, athlete, fields));
}

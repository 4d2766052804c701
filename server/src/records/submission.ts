import { mediaRefusals } from '@traction/core/api/media';
import { recordRefusals, type RecordInput, type SkillRecord } from '@traction/core/api/records';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Skill } from '@traction/core/skills/index';
import { getMaxRecordValue, MAX_PENDING_RECORDS } from '@traction/core/skills/recordLimits';
import { getTier, getTierPoints } from '@traction/core/tiers';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { attachMedia, deleteMedia } from '../media/lifecycle';
import { enqueueTranscode } from '../media/videoJob';
import { lockApprovedPlace } from '../places/visibility';
import { countPendingRecords, getRecord, lockRecord } from './records';
import { getSkill } from './skills';

/** Finds the record that an earlier, identical request created before its response was lost. */
function findRepeatedRecord(transaction: Database, userId: string, input: RecordInput) {
  return transaction
    .selectFrom('records')
    .select('id')
    .where('mediaId', '=', input.mediaId)
    .where('userId', '=', userId)
    .where('skillId', '=', input.skillId)
    .where('claimedValue', '=', input.value)
    .executeTakeFirst();
}

async function attachVideo(
  transaction: Database,
  userId: string,
  skill: Skill,
  { mediaId, value }: RecordInput,
): Promise<void> {
  await attachMedia(transaction, userId, 'video', [mediaId]);
  const video = await transaction
    .selectFrom('videos')
    .select(['durationSec', 'status'])
    .where('mediaId', '=', mediaId)
    .executeTakeFirstOrThrow(() => new RefusalError(mediaRefusals.uploadMissing));
  if (value > getMaxRecordValue(skill.unit, video.durationSec)) {
    throw new RefusalError(recordRefusals.holdExceedsVideo);
  }
  if (video.status === 'processing') await enqueueTranscode(transaction);
}

export async function submitRecord(
  context: Context,
  caller: Caller,
  input: RecordInput,
): Promise<SkillRecord> {
  const { userId } = caller;
  const skill = getSkill(input.skillId);
  const { id } = await runTransaction(context.db, async transaction => {
    await acquireTransactionLock(transaction, `records:${userId}`);
    const repeatedRecord = await findRepeatedRecord(transaction, userId, input);
    if (repeatedRecord) return repeatedRecord;
    if ((await countPendingRecords(transaction, userId)) >= MAX_PENDING_RECORDS) {
      throw new RefusalError(recordRefusals.tooManyPending);
    }
    const place = input.placeId ? await lockApprovedPlace(transaction, input.placeId) : null;
    await attachVideo(transaction, userId, skill, input);
    return transaction
      .insertInto('records')
      .values({
        ...input,
        userId,
        placeId: place?.id ?? null,
        claimedValue: input.value,
        category: skill.category,
        tierPoints: getTierPoints(getTier(skill.tierThresholds, input.value)),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  return getRecord(context, caller, id);
}

export function withdrawRecord({ db }: Context, caller: Caller, recordId: string): Promise<void> {
  return runTransaction(db, async transaction => {
    const record = await lockRecord(transaction, recordId);
    if (record.userId !== caller.userId) throw new RefusalError(commonRefusals.notFound);
    if (record.status !== 'pending') throw new RefusalError(recordRefusals.notPending);
    await transaction.deleteFrom('records').where('id', '=', recordId).execute();
    if (record.mediaId) await deleteMedia(transaction, [record.mediaId]);
  });
}

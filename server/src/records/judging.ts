import { recordRefusals, type RecordDecision, type SkillRecord } from '@traction/core/api/records';
import { RefusalError } from '@traction/core/refusal';
import { getTierPoints } from '@traction/core/tiers';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { deleteActivity, upsertActivity } from '../feed/activities';
import { setMediaVisibility } from '../media/lifecycle';
import { assertCanDecide, logDecision } from '../moderation/decisions';
import { notifyUser } from '../notifications/notify';
import { awardBadges, revokeRecordBadges } from '../progress/badges';
import { awardXp, revokeXp } from '../progress/xp';
import { getRecord, lockRecord, type StoredRecord } from './records';
import { getSkillTier } from './skills';

const LOG_ACTIONS = {
  validated: 'approve',
  lowered: 'lower',
  rejected: 'reject',
  revoked: 'revoke',
};

interface DecisionResult {
  outcome: keyof typeof LOG_ACTIONS;
  value: number;
  reason: string | null;
}

/** Stores a decision with its effects on the video, XP, feed and badges. Triggers update the boards. */
async function applyDecision(
  transaction: Database,
  moderator: Caller,
  { id: recordId, userId, skillId, placeId, mediaId }: StoredRecord,
  { outcome, value, reason }: DecisionResult,
): Promise<void> {
  const isValidated = outcome === 'validated' || outcome === 'lowered';
  const tier = getSkillTier(skillId, value);
  await transaction
    .updateTable('records')
    .set({
      status: isValidated ? 'validated' : 'rejected',
      isRevoked: outcome === 'revoked',
      value,
      tierPoints: getTierPoints(tier),
      decisionReason: reason,
      decidedAt: new Date().toISOString(),
    })
    .where('id', '=', recordId)
    .execute();
  if (mediaId) await setMediaVisibility(transaction, [mediaId], isValidated ? 'public' : 'private');

  if (isValidated) {
    const details = { record: { skillId, value, tier } };
    await awardXp(transaction, userId, 'record', recordId);
    await upsertActivity(transaction, {
      userId,
      kind: 'record',
      refId: recordId,
      placeId,
      details,
    });
    await awardBadges(transaction, userId, 'record');
  } else if (outcome === 'revoked') {
    await revokeXp(transaction, userId, 'record', recordId);
    await deleteActivity(transaction, 'record', recordId);
    await revokeRecordBadges(transaction, userId);
  }
  await notifyUser(transaction, userId, {
    kind: 'record',
    outcome,
    recordId,
    skillId,
    value,
    tier,
    reason,
  });
  await logDecision(transaction, moderator, {
    queue: 'records',
    targetId: recordId,
    action: LOG_ACTIONS[outcome],
    reason,
  });
}

function resolveDecision(claimedValue: number, input: RecordDecision): DecisionResult {
  const reason = input.reason || null;
  if (input.decision === 'reject') return { outcome: 'rejected', value: claimedValue, reason };
  const { value = claimedValue } = input;
  if (value > claimedValue) throw new RefusalError(recordRefusals.valueAboveClaim);
  return { outcome: value < claimedValue ? 'lowered' : 'validated', value, reason };
}

export async function decideRecord(
  context: Context,
  moderator: Caller,
  recordId: string,
  input: RecordDecision,
): Promise<SkillRecord> {
  await runTransaction(context.db, async transaction => {
    const record = await lockRecord(transaction, recordId);
    assertCanDecide(moderator, { authorId: record.userId, isPending: record.status === 'pending' });
    await applyDecision(
      transaction,
      moderator,
      record,
      resolveDecision(record.claimedValue, input),
    );
  });
  return getRecord(context, moderator, recordId);
}

/** Refuses with `record_not_validated` unless the record is validated. */
export async function revokeRecord(
  transaction: Database,
  moderator: Caller,
  recordId: string,
  reason: string,
): Promise<void> {
  const record = await lockRecord(transaction, recordId);
  assertCanDecide(moderator, { authorId: record.userId, isPending: true });
  if (record.status !== 'validated') throw new RefusalError(recordRefusals.notValidated);
  await applyDecision(transaction, moderator, record, {
    outcome: 'revoked',
    value: record.value,
    reason,
  });
}

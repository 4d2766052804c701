import { randomInt } from 'node:crypto';
import {
  accountRefusals,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MIN,
  type EmailCode,
} from '@traction/core/api/accounts';
import { HOUR_MS, MINUTE_MS } from '@traction/core/duration';
import type { Locale } from '@traction/core/locale';
import { RefusalError } from '@traction/core/refusal';
import { z } from 'zod';
import { computeSignature, isSignatureValid } from '../auth/signature';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { defineJob } from '../jobs/job';
import type { Settings } from '../settings';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;

const MESSAGES: Record<Locale, (code: string) => { subject: string; text: string }> = {
  en: code => ({
    subject: `${code} is your Traction code`,
    text: `Your Traction code is ${code}.\n\nIt works once, for ${EMAIL_CODE_LIFETIME_MIN} minutes. If you did not ask for it, ignore this message.`,
  }),
  fr: code => ({
    subject: `${code} est ton code Traction`,
    text: `Ton code Traction est ${code}.\n\nIl est valable une seule fois, pendant ${EMAIL_CODE_LIFETIME_MIN} minutes. Si tu ne l’as pas demandé, ignore ce message.`,
  }),
};

function hashEmail(settings: Settings, email: string): string {
  return computeSignature(settings, `email:${email}`);
}

function buildCodeMessage({ email, code }: EmailCode): string {
  return `email-code:${email}:${code}`;
}

function getTimeAgo(durationMs: number): string {
  return new Date(Date.now() - durationMs).toISOString();
}

/** Locks the address, and returns the codes sent to it in the last hour, newest first. */
async function lockRecentCodes(transaction: Database, emailHash: string) {
  await acquireTransactionLock(transaction, emailHash);
  return transaction
    .selectFrom('emailCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('createdAt', '>', getTimeAgo(HOUR_MS))
    .orderBy('id', 'desc')
    .execute();
}

export async function sendEmailCode(
  { db, settings, adapters }: Context,
  email: string,
  locale: Locale,
): Promise<void> {
  if (!adapters.mailer) throw new RefusalError(accountRefusals.emailUnavailable);
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const emailHash = hashEmail(settings, email);
  const codeHash = computeSignature(settings, buildCodeMessage({ email, code }));

  const { id } = await runTransaction(db, async transaction => {
    const recentCodes = await lockRecentCodes(transaction, emailHash);
    if (recentCodes.length >= MAX_CODES_PER_HOUR)
      throw new RefusalError(accountRefusals.tooManyCodes);
    return transaction
      .insertInto('emailCodes')
      .values({ emailHash, codeHash })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  // Sent here and not by a job, whose payload would store the code in clear text.
  try {
    await adapters.mailer.sendMail({ to: email, ...MESSAGES[locale](code) });
  } catch (cause) {
    await db.deleteFrom('emailCodes').where('id', '=', id).execute();
    throw new RefusalError(accountRefusals.emailUnavailable, { cause });
  }
}

/** Refuses unless the code is the latest one sent, unused, unexpired and within its attempts. */
export async function consumeEmailCode(
  { db, settings }: Context,
  emailCode: EmailCode,
): Promise<void> {
  // The refusal is thrown after the commit, so that a wrong attempt is counted.
  const isAccepted = await runTransaction(db, async transaction => {
    const [latest] = await lockRecentCodes(transaction, hashEmail(settings, emailCode.email));
    if (!latest || latest.isUsed || latest.attemptCount >= MAX_ATTEMPTS_PER_CODE) return false;
    if (latest.createdAt < getTimeAgo(EMAIL_CODE_LIFETIME_MIN * MINUTE_MS)) return false;

    const isUsed = isSignatureValid(settings, buildCodeMessage(emailCode), latest.codeHash);
    await transaction
      .updateTable('emailCodes')
      .set({ isUsed, attemptCount: latest.attemptCount + 1 })
      .where('id', '=', latest.id)
      .execute();
    return isUsed;
  });
  if (!isAccepted) throw new RefusalError(accountRefusals.invalidCode);
}

export const deleteOldEmailCodesJob = defineJob({
  name: 'deleteOldEmailCodes',
  payloadSchema: z.unknown(),
  cron: '5 * * * *',
  async run({ db }) {
    await db.deleteFrom('emailCodes').where('createdAt', '<', getTimeAgo(HOUR_MS)).execute();
  },
});

import { hash, randomUUID } from 'node:crypto';
import { PRO_PLAN_IDS } from '@traction/core/api/billing';
import { DAY_MS } from '@traction/core/duration';
import { encodeSandboxReceipt } from '../../../dev/sandboxReceipt';
import { signIdentityToken } from '../../../dev/server/standIns/auth';
import { getTimeFromNow } from '../../support/contributions';
import { requestEmailCode } from '../../support/emailCodes';
import { createJpeg } from '../../support/photos';
import { ACCOUNTS, ANYONE, ATHLETES, defineRule, GUESTS, NOBODY } from './rule';

async function createCredential(provider, claims = {}) {
  return { idToken: await signIdentityToken(provider, { sub: randomUUID(), ...claims }) };
}

function createEmailRequest() {
  return { email: `${randomUUID()}@example.org` };
}

function createEmailCode({ server }) {
  return requestEmailCode(server);
}

function createReceipt(accountId) {
  return encodeSandboxReceipt({
    purchaseId: randomUUID(),
    accountId,
    planId: PRO_PLAN_IDS.monthly,
    expiresAt: getTimeFromNow(DAY_MS),
    reportedAt: getTimeFromNow(0),
  });
}

async function createUploadForm() {
  const form = new FormData();
  form.append('file', new Blob([await createJpeg({ width: 8, height: 8 })]), 'photo.jpg');
  return form;
}

async function createProviderForm() {
  const { idToken } = await createCredential('google', { nonce: hash('sha256', 'state', 'hex') });
  return { id_token: idToken, state: 'state' };
}

export const ACCOUNT_RULES = [
  defineRule('GET /health', ANYONE),
  defineRule('GET /health/live', ANYONE),
  defineRule('GET /openapi.json', ANYONE),
  defineRule('GET /legal/:page', ANYONE, { params: { page: 'terms' } }),

  defineRule('POST /auth/apple', ANYONE, { body: () => createCredential('apple') }),
  defineRule('POST /auth/google', ANYONE, { body: () => createCredential('google') }),
  defineRule('POST /auth/guest', ANYONE),
  defineRule('POST /auth/email/code', ANYONE, { body: createEmailRequest }),
  defineRule('POST /auth/email', ANYONE, { body: createEmailCode }),
  defineRule('DELETE /auth/token', ACCOUNTS),
  defineRule('DELETE /auth/tokens', ACCOUNTS),

  defineRule('GET /me', ACCOUNTS),
  defineRule('PATCH /me', ATHLETES, { body: { level: 'advanced' } }),
  defineRule('DELETE /me', ACCOUNTS),
  defineRule('GET /me/export', ACCOUNTS),
  defineRule('GET /me/identities', ATHLETES),
  defineRule('PUT /me/identities/email', ATHLETES, { body: createEmailCode }),
  defineRule('PUT /me/identities/:provider', ATHLETES, {
    params: { provider: 'apple' },
    body: () => createCredential('apple'),
  }),

  defineRule('GET /account/delete', ANYONE),
  defineRule('POST /account/delete/code', ANYONE, { body: createEmailRequest }),
  defineRule('POST /account/delete/email', ANYONE, { body: createEmailCode }),
  defineRule('POST /account/delete/:provider', ANYONE, {
    params: { provider: 'google' },
    body: createProviderForm,
  }),
  // The reply to a wrong signature is a page that says so.
  defineRule('POST /account/delete/confirm', ANYONE, {
    async body(scene) {
      const { userId } = await scene.get('session');
      return { userId, expires: Date.now() + DAY_MS, signature: 'forged' };
    },
  }),

  defineRule('GET /features', GUESTS),
  defineRule('GET /billing/subscription', ACCOUNTS),
  defineRule('POST /billing/receipts', ACCOUNTS, {
    body: (_scene, userId) => ({ store: 'apple', receipt: createReceipt(userId) }),
  }),
  defineRule('POST /billing/notices/apple', ANYONE, {
    body: () => ({ signedPayload: createReceipt(null) }),
  }),
  defineRule('POST /billing/notices/google', ANYONE, {
    body: () => ({ message: { data: createReceipt(null) } }),
  }),

  defineRule('POST /media', ATHLETES, { body: createUploadForm }),
  // A bearer token never replaces the signature of a private URL.
  defineRule('GET /media/:id/:variant', NOBODY, {
    resource: 'pendingPhotoMedia',
    params: { variant: 'full.jpg' },
  }),

  defineRule('GET /notifications', ATHLETES),
  defineRule('GET /notifications/unread-count', ATHLETES),
  defineRule('POST /notifications/read', ATHLETES, { body: { until: getTimeFromNow(0) } }),
  defineRule('GET /me/push-settings', ATHLETES),
  defineRule('PATCH /me/push-settings', ATHLETES, { body: { records: false } }),
  defineRule('POST /devices', ATHLETES, { body: () => ({ platform: 'ios', token: randomUUID() }) }),
];

import { DAY_MS } from '@traction/core/duration';
import { getTimeFromNow } from '../../support/contributions';
import { defineRule, MODERATOR } from './rule';

const REASON = { reason: 'Test reason' };
const APPROVAL = { decision: 'approve', ...REASON };

function defineQueueRules(queue, resource, body = APPROVAL) {
  return [
    defineRule(`GET /moderation/${queue}`, MODERATOR),
    defineRule(`POST /moderation/${queue}/:id`, MODERATOR, { resource, body }),
  ];
}

export const MODERATION_RULES = [
  defineRule('GET /moderation/summary', MODERATOR),
  defineRule('GET /moderation/log', MODERATOR),
  ...defineQueueRules('places', 'pendingPlace'),
  ...defineQueueRules('corrections', 'correction'),
  ...defineQueueRules('photos', 'pendingPhoto'),
  ...defineQueueRules('records', 'pendingRecord'),
  ...defineQueueRules('content', 'contentReport'),
  ...defineQueueRules('reports', 'report', {
    ...APPROVAL,
    notice: { endsAt: getTimeFromNow(DAY_MS) },
  }),
  defineRule('DELETE /moderation/notices/:id', MODERATOR, { resource: 'notice' }),
  defineRule('POST /moderation/records/:id/revoke', MODERATOR, {
    resource: 'record',
    body: REASON,
  }),
  defineRule('GET /moderation/suspensions', MODERATOR),
  defineRule('PUT /moderation/suspensions/:id', MODERATOR, { resource: 'owner', body: REASON }),
  defineRule('DELETE /moderation/suspensions/:id', MODERATOR, { resource: 'suspended' }),
];

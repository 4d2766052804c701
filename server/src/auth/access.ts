import type { Access } from '@traction/core/api/route';
import { matchLocale, type Locale } from '@traction/core/locale';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Viewer } from './caller';
import type { CallerCache } from './callerCache';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

const BEARER_PATTERN = /^Bearer ([\w-]{43})$/i;

/** Sets `request.viewer` from the bearer header. Each route then applies its own access rule. */
export function registerAuthentication(app: FastifyInstance, callers: CallerCache): void {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async request => {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.viewer = await callers.findViewer(token);
  });
}

export function assertAccess(access: Access, viewer: Viewer | null): void {
  if (access === 'public') return;
  if (viewer === null) throw new RefusalError(commonRefusals.unauthenticated);
  if (viewer.userId === null && access !== 'guest') {
    throw new RefusalError(commonRefusals.signInRequired);
  }
  if (viewer.suspensionReason !== null && access !== 'account') {
    throw new RefusalError(commonRefusals.suspended);
  }
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new RefusalError(commonRefusals.forbidden);
  }
}

export function getRequestLocale(request: FastifyRequest): Locale {
  return request.viewer?.locale ?? matchLocale(request.headers['accept-language']);
}

import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';

// JSON and media load no other resource, so Helmet's other headers would only add 600 bytes a reply.
const DATA_HEADERS = {
  'content-security-policy': "default-src 'self';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const applyHelmet = helmet();

export function registerSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DATA_HEADERS);
    done();
  });
}

/** Replaces the default headers with Helmet's full set, which an HTML page needs. */
export function setPageSecurityHeaders(reply: FastifyReply): void {
  for (const name of Object.keys(DATA_HEADERS)) reply.removeHeader(name);
  applyHelmet(reply.request.raw, reply.raw, () => undefined);
}

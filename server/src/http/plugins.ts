import compress from '@fastify/compress';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import underPressure from '@fastify/under-pressure';
import { MINUTE_MS } from '@traction/core/duration';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { registerSecurityHeaders } from './securityHeaders';

const DEFAULT_MAX_REQUESTS_PER_MINUTE = 600;
const RATE_LIMIT_KEY_COUNT = 100_000;
const MAX_EVENT_LOOP_DELAY_MS = 10_000;
// A smaller reply fits in TCP's initial congestion window, so compressing it saves no round trip.
const COMPRESSION_THRESHOLD_BYTES = 14_000;

export async function registerPlugins(app: FastifyInstance, settings: Settings): Promise<void> {
  registerSecurityHeaders(app);
  await app.register(underPressure, {
    maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
    // The plugin reads a pause longer than this interval as an infinite delay.
    sampleInterval: MAX_EVENT_LOOP_DELAY_MS,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    max: Math.ceil(DEFAULT_MAX_REQUESTS_PER_MINUTE * settings.rateLimitMultiplier),
    timeWindow: MINUTE_MS,
    cache: RATE_LIMIT_KEY_COUNT,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    // Mobile networks share addresses, so a signed-in athlete is counted by account.
    keyGenerator: request => request.viewer?.userId ?? normalizeIP(request.ip),
  });
}

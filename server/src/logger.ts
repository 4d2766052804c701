import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Logs route patterns, not URLs, and omits database error details: both can hold positions. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: NodeJS.ErrnoException) => ({
      code: error.code,
      message: error.message,
      stack: error.stack,
      cause: error.cause instanceof Error ? error.cause.message : undefined,
    }),
  };
  return pino({ level, serializers }, destination);
}

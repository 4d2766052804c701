import type { FastifyRequest } from 'fastify';
import pino, { type DestinationStream, type Logger } from 'pino';

export type { Logger };

const BUFFER_BYTES = 4096;
const FLUSH_INTERVAL_MS = 200;

/** Standard output, without a system call per line. pino also flushes it when the process exits. */
function createBufferedOutput(): DestinationStream {
  return pino.destination({
    sync: false,
    minLength: BUFFER_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
  });
}

const standardOutput = createBufferedOutput();

/** Logs route patterns, not URLs, and omits database error details: both can hold positions. */
export function createLogger(level: string, destination = standardOutput): Logger {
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

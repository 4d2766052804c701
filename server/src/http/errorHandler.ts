import { commonRefusals, RefusalError, type Refusal } from '@traction/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { getRequestLocale } from '../auth/access';
import {
  getErrorCode,
  isDataException,
  isDeadlockError,
  isForeignKeyViolation,
  isUnavailableError,
} from '../database/errors';

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];

function isTransientError(error: FastifyError): boolean {
  return (
    error.statusCode === 503 ||
    isUnavailableError(error) ||
    isDeadlockError(error) ||
    STORAGE_FULL_CODES.includes(getErrorCode(error))
  );
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (isTransientError(error)) return commonRefusals.unavailable;
  if (isForeignKeyViolation(error)) return commonRefusals.notFound;
  if (isDataException(error)) return commonRefusals.invalidRequest;
  if (error.statusCode === 413) return commonRefusals.requestTooLarge;
  if (error.statusCode === 429) return commonRefusals.rateLimited;
  if (error.statusCode && error.statusCode < 500) return commonRefusals.invalidRequest;
  return commonRefusals.internalError;
}

/** Answers every failure as `{code, message}`, with the message in the caller's language. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error, req: request }, 'Request failed');
  const issues = error.validation
    ?.slice(0, 10)
    .map(issue => ({ path: issue.instancePath, message: issue.message }));
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message: message[getRequestLocale(request)], issues });
}

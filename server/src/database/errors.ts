const NETWORK_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
]);

// SQLSTATE: connection exception, insufficient resources, operator intervention, database closed.
const UNAVAILABLE_SQL_STATE = /^(08|53|57|55000)/;

// pg reports these conditions without a code.
const CONNECTION_LOST_MESSAGE = /Connection terminated|timeout exceeded when trying|not queryable/;

/** Returns the SQLSTATE or system error code of `error`, or an empty string. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isUnavailableError(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    NETWORK_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    (error instanceof Error && CONNECTION_LOST_MESSAGE.test(error.message))
  );
}

export function isDeadlockError(error: unknown): boolean {
  return getErrorCode(error) === '40P01';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === '23503';
}

/** True for a value that PostgreSQL cannot store, such as a NUL character or an integer overflow. */
export function isDataException(error: unknown): boolean {
  return getErrorCode(error).startsWith('22');
}

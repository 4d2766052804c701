import type { Refusal } from '@traction/core/refusal';

/** The server answered with its `{code, message}` error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** In the athlete's language. */
  readonly userMessage: string;

  constructor(status: number, code: string, userMessage: string) {
    super(`API request failed: status=${status} code=${code}`);
    this.status = status;
    this.code = code;
    this.userMessage = userMessage;
  }
}

/** No answer came from our server: no connection, a timeout, or a reply from a proxy. */
export class NetworkError extends Error {}

const RETRYABLE_STATUSES = [401, 408, 429];

/** True when the server rejected the request itself, so sending it again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

export function matchesRefusal(error: unknown, refusal: Refusal): boolean {
  return error instanceof ApiError && error.code === refusal.code;
}

import { MAX_QUEUE_COUNT } from '@traction/core/api/moderation';

/** The server stops counting a queue at `MAX_QUEUE_COUNT`. */
export function formatQueueCount(count: number): string {
  return count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT - 1}+`;
}

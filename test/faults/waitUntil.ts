import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@traction/core/duration';

const TIMEOUT_MS = 5 * MINUTE_MS;

export async function waitUntil(description, isMet, intervalMs = 10) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting until ${description}: timeoutMs=${TIMEOUT_MS}`);
    }
    await sleep(intervalMs);
  }
}

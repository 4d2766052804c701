import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings';

/** An HMAC under the server's secret. Start `message` with its purpose, so uses cannot be mixed. */
export function computeSignature(settings: Settings, message: string): string {
  return createHmac('sha256', settings.signingSecret).update(message).digest('base64url');
}

export function isSignatureValid(settings: Settings, message: string, signature: string): boolean {
  const expected = Buffer.from(computeSignature(settings, message));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

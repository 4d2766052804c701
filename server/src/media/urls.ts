import type { MediaVariant } from '@traction/core/api/media';
import { computeSignature, isSignatureValid } from '../auth/signature';
import type { Settings } from '../settings';

// Expiry times are rounded to this window, so a URL stays the same long enough to be cached.
const SIGNATURE_WINDOW_SEC = 600;

function buildSignedMessage(mediaId: string, variant: MediaVariant, expires: number): string {
  return `media:${mediaId}/${variant}:${expires}`;
}

export function buildPublicMediaUrl(
  settings: Settings,
  mediaId: string,
  variant: MediaVariant,
): string {
  return `${settings.publicUrl}/media/${mediaId}/${variant}`;
}

/** A URL for private media, valid for 10 to 20 minutes. Give it only to those who may see it. */
export function buildSignedMediaUrl(
  settings: Settings,
  mediaId: string,
  variant: MediaVariant,
): string {
  const expires = (Math.floor(Date.now() / 1000 / SIGNATURE_WINDOW_SEC) + 2) * SIGNATURE_WINDOW_SEC;
  const signature = computeSignature(settings, buildSignedMessage(mediaId, variant, expires));
  return `${buildPublicMediaUrl(settings, mediaId, variant)}?expires=${expires}&signature=${signature}`;
}

export function isMediaSignatureValid(
  settings: Settings,
  mediaId: string,
  variant: MediaVariant,
  { expires = 0, signature = '' }: { expires?: number; signature?: string },
): boolean {
  return (
    expires * 1000 >= Date.now() &&
    isSignatureValid(settings, buildSignedMessage(mediaId, variant, expires), signature)
  );
}

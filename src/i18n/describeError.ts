import { matchLocale } from '@traction/core/locale';
import { RefusalError } from '@traction/core/refusal';
import type { i18n } from 'i18next';
import { ApiError, NetworkError } from '../api/errors';

/** Returns the sentence that the athlete reads for `error`. */
export function describeError(error: unknown, translator: i18n): string {
  if (error instanceof ApiError) return error.userMessage;
  if (error instanceof RefusalError) return error.refusal.message[matchLocale(translator.language)];
  if (error instanceof NetworkError) return translator.t('common.errors.network');
  return translator.t('common.errors.unexpected');
}

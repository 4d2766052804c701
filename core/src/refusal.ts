import type { LocalizedText } from './locale';

/** An expected failure: its HTTP status, stable code and the message that the athlete reads. */
export interface Refusal {
  status: number;
  code: string;
  message: LocalizedText;
}

export function defineRefusal(status: number, code: string, message: LocalizedText): Refusal {
  return { status, code, message };
}

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, options?: ErrorOptions) {
    super(`Request refused: code=${refusal.code} status=${refusal.status}`, options);
    this.refusal = refusal;
  }
}

export const commonRefusals = {
  invalidRequest: defineRefusal(400, 'invalid_request', {
    en: 'Some of this information is not valid. Check it and try again.',
    fr: 'Certaines informations ne sont pas valides. Vérifie-les et réessaie.',
  }),
  unauthenticated: defineRefusal(401, 'unauthenticated', {
    en: 'You have been signed out. Sign in again.',
    fr: 'Ta connexion a expiré. Reconnecte-toi.',
  }),
  signInRequired: defineRefusal(403, 'sign_in_required', {
    en: 'Sign in to do this.',
    fr: 'Connecte-toi pour continuer.',
  }),
  forbidden: defineRefusal(403, 'forbidden', {
    en: 'You are not allowed to do this.',
    fr: 'Tu n’as pas accès à cette action.',
  }),
  suspended: defineRefusal(403, 'account_suspended', {
    en: 'Your account is suspended.',
    fr: 'Ton compte est suspendu.',
  }),
  proRequired: defineRefusal(403, 'pro_required', {
    en: 'This is part of Traction Pro.',
    fr: 'Cette fonction fait partie de Traction Pro.',
  }),
  notFound: defineRefusal(404, 'not_found', {
    en: 'This is no longer available.',
    fr: 'Ce contenu n’est plus disponible.',
  }),
  requestTooLarge: defineRefusal(413, 'request_too_large', {
    en: 'This is too large to send.',
    fr: 'Cet envoi est trop volumineux.',
  }),
  rateLimited: defineRefusal(429, 'rate_limited', {
    en: 'Too many attempts. Wait a moment and try again.',
    fr: 'Trop de tentatives. Patiente un instant et réessaie.',
  }),
  internalError: defineRefusal(500, 'internal_error', {
    en: 'Something went wrong on our side. Try again.',
    fr: 'Un problème est survenu de notre côté. Réessaie.',
  }),
  unavailable: defineRefusal(503, 'unavailable', {
    en: 'Traction is unavailable for a moment. Try again shortly.',
    fr: 'Traction est momentanément indisponible. Réessaie dans un instant.',
  }),
};

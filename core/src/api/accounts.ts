import { z } from 'zod';
import { defineRefusal } from '../refusal';
import { credentialSchema, IDENTITY_PROVIDERS, signInResultSchema } from './auth';
import { createPageSchema } from './page';
import { defineRoute } from './route';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MIN = 10;

export const SIGN_IN_METHODS = [...IDENTITY_PROVIDERS, 'email'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

export const emailRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email()),
});

export const emailCodeSchema = emailRequestSchema.extend({
  code: z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d*$/),
});
export type EmailCode = z.output<typeof emailCodeSchema>;

const MAX_CODE_REQUESTS_PER_MINUTE = 20;

export const accountRoutes = {
  sendEmailCode: defineRoute({
    method: 'POST',
    path: '/auth/email/code',
    summary: 'Send a sign-in code. The reply is the same whether or not the address has an account',
    access: 'public',
    maxRequestsPerMinute: MAX_CODE_REQUESTS_PER_MINUTE,
    body: emailRequestSchema,
  }),
  signInWithEmailCode: defineRoute({
    method: 'POST',
    path: '/auth/email',
    summary: 'Exchange an e-mailed code for a bearer token',
    access: 'public',
    maxRequestsPerMinute: MAX_CODE_REQUESTS_PER_MINUTE,
    body: emailCodeSchema,
    response: signInResultSchema,
  }),
  listIdentities: defineRoute({
    method: 'GET',
    path: '/me/identities',
    summary: 'List the sign-in methods linked to the account',
    access: 'athlete',
    response: createPageSchema(
      z.object({ provider: z.enum(SIGN_IN_METHODS), email: z.string().nullable() }),
    ),
  }),
  linkEmail: defineRoute({
    method: 'PUT',
    path: '/me/identities/email',
    summary: 'Link an e-mail address, proven by a code',
    access: 'athlete',
    maxRequestsPerMinute: MAX_CODE_REQUESTS_PER_MINUTE,
    body: emailCodeSchema,
  }),
  linkProvider: defineRoute({
    method: 'PUT',
    path: '/me/identities/:provider',
    summary: 'Link Apple or Google sign-in',
    access: 'athlete',
    params: z.object({ provider: z.enum(IDENTITY_PROVIDERS) }),
    body: credentialSchema,
  }),
  exportAccount: defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: "Export all of the account's data",
    access: 'account',
    maxRequestsPerMinute: 3,
    response: z.record(z.string(), z.unknown()),
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    access: 'account',
  }),
};

export const accountRefusals = {
  invalidCode: defineRefusal(400, 'invalid_code', {
    en: 'This code is wrong or has expired. Check it, or ask for a new one.',
    fr: 'Ce code est incorrect ou a expiré. Vérifie-le ou demandes-en un nouveau.',
  }),
  tooManyCodes: defineRefusal(429, 'too_many_codes', {
    en: 'Too many codes were sent to this address. Try again in an hour.',
    fr: 'Trop de codes ont été envoyés à cette adresse. Réessaie dans une heure.',
  }),
  emailUnavailable: defineRefusal(503, 'email_unavailable', {
    en: 'We cannot send e-mail right now. Sign in with Apple or Google, or try later.',
    fr: 'L’envoi d’e-mails est indisponible. Connecte-toi avec Apple ou Google, ou réessaie plus tard.',
  }),
  identityInUse: defineRefusal(409, 'identity_in_use', {
    en: 'This sign-in already belongs to another Traction account.',
    fr: 'Cette connexion appartient déjà à un autre compte Traction.',
  }),
  methodAlreadyLinked: defineRefusal(409, 'method_already_linked', {
    en: 'Your account already has a sign-in of this kind.',
    fr: 'Ton compte a déjà une connexion de ce type.',
  }),
};

import { emailRequestSchema } from '@traction/core/api/accounts';
import { IDENTITY_PROVIDERS } from '@traction/core/api/auth';
import { idSchema, queryNumberSchema } from '@traction/core/api/fields';
import { defineRoute } from '@traction/core/api/route';
import { z } from 'zod';

export const DELETION_PATH = '/account/delete';

const formRoute = { method: 'POST', access: 'public', maxRequestsPerMinute: 20 } as const;

export const confirmationSchema = z.object({
  userId: idSchema,
  expires: queryNumberSchema,
  signature: z.string().max(100),
});
export type Confirmation = z.output<typeof confirmationSchema>;

export const deletionPageRoutes = {
  showStart: defineRoute({
    method: 'GET',
    path: DELETION_PATH,
    summary: 'The account deletion page, as HTML',
    access: 'public',
  }),
  submitEmail: defineRoute({
    ...formRoute,
    path: `${DELETION_PATH}/code`,
    summary: 'Deletion page: send a code',
    body: emailRequestSchema,
  }),
  submitCode: defineRoute({
    ...formRoute,
    path: `${DELETION_PATH}/email`,
    summary: 'Deletion page: check the code',
    body: emailRequestSchema.extend({ code: z.string().trim().max(20) }),
  }),
  submitConfirmation: defineRoute({
    ...formRoute,
    path: `${DELETION_PATH}/confirm`,
    summary: 'Deletion page: delete the account',
    body: confirmationSchema,
  }),
  submitProviderToken: defineRoute({
    ...formRoute,
    path: `${DELETION_PATH}/:provider`,
    summary: 'Deletion page: the redirect URI of Apple and Google sign-in',
    params: z.object({ provider: z.enum(IDENTITY_PROVIDERS) }),
    // The token is absent when the athlete cancels at the provider.
    body: z.object({
      id_token: z.string().max(8192).optional(),
      state: z.string().max(256).default(''),
    }),
  }),
};

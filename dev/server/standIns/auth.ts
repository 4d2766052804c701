import { IDENTITY_PROVIDERS, type IdentityProvider } from '@traction/core/api/auth';
import { generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { AuthAdapters, IdentityIssuer } from '../../../server/src/auth/adapters';
import { signInIdentity } from '../../../server/src/auth/signIn';
import type { Context } from '../../../server/src/context';
import type { StandIn } from './standIn';

const AUDIENCE = 'traction-dev';
const MODERATOR_SUBJECT = 'moderator';

const { publicKey, privateKey } = await generateKeyPair('RS256');

const identityRequestSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  subject: z.string().min(1).max(200),
  name: z.string().max(200).nullish(),
});
type IdentityRequest = z.output<typeof identityRequestSchema>;

function getIssuerUrl(provider: IdentityProvider): string {
  return `https://${provider}.identity.invalid`;
}

function createIssuer(provider: IdentityProvider): IdentityIssuer {
  return { issuers: [getIssuerUrl(provider)], audiences: [AUDIENCE], getKey: () => publicKey };
}

/** Signs a token that passes the real verification. `claims` override the defaults. */
export function signIdentityToken(provider: IdentityProvider, claims: JWTPayload): Promise<string> {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return new SignJWT({ iss: getIssuerUrl(provider), aud: AUDIENCE, exp, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
}

async function ensureModerator(context: Context, { provider, subject, name }: IdentityRequest) {
  const { user } = await signInIdentity(
    context,
    { provider, subject, name: name ?? undefined },
    'en',
  );
  await context.db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', user.id)
    .execute();
}

export function createAuthStandIn(): StandIn<AuthAdapters> {
  return {
    adapters: { identityIssuers: { apple: createIssuer('apple'), google: createIssuer('google') } },
    registerDevRoutes(app, context) {
      const options = { schema: { body: identityRequestSchema } };
      app.post<{ Body: IdentityRequest }>('/dev/identity', options, async ({ body }) => {
        if (body.provider === 'google' && body.subject === MODERATOR_SUBJECT) {
          await ensureModerator(context, body);
        }
        return {
          idToken: await signIdentityToken(body.provider, { sub: body.subject, name: body.name }),
        };
      });
    },
  };
}

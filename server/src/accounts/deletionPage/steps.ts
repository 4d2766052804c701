import { hash, randomUUID } from 'node:crypto';
import { accountRefusals, type EmailCode } from '@traction/core/api/accounts';
import { IDENTITY_PROVIDERS, type IdentityProvider } from '@traction/core/api/auth';
import { MINUTE_MS } from '@traction/core/duration';
import type { Locale } from '@traction/core/locale';
import { RefusalError } from '@traction/core/refusal';
import { verifyIdentityToken, type VerifiedIdentity } from '../../auth/identityToken';
import { computeSignature, isSignatureValid } from '../../auth/signature';
import { findIdentityOwner } from '../../auth/signIn';
import type { Context } from '../../context';
import { html, type Html } from '../../http/html';
import { getUser } from '../../users/profile';
import { deleteAccount } from '../deletion';
import { sendEmailCode } from '../emailCodes';
import { verifyEmailIdentity } from '../identities';
import { DELETION_PATH, type Confirmation } from './routes';
import { DELETION_TEXTS } from './texts';
import {
  renderCodeForm,
  renderConfirmation,
  renderFailure,
  renderStart,
  type ProviderLink,
} from './views';

const CONFIRMATION_LIFETIME_MS = 10 * MINUTE_MS;

function buildConfirmationMessage(userId: string, expires: number): string {
  return `delete-account:${userId}:${expires}`;
}

/** OpenID Connect with `form_post`: the provider posts the token back, and the page needs no script. */
function buildProviderLinks({ adapters, settings }: Context): ProviderLink[] {
  return IDENTITY_PROVIDERS.flatMap(provider => {
    const { webSignIn } = adapters.identityIssuers[provider];
    if (!webSignIn) return [];
    const nonce = randomUUID();
    const query = new URLSearchParams({
      ...webSignIn.parameters,
      redirect_uri: `${settings.publicUrl}${DELETION_PATH}/${provider}`,
      response_mode: 'form_post',
      state: nonce,
      nonce: hash('sha256', nonce, 'hex'),
    });
    return [{ provider, url: `${webSignIn.authorizationUrl}?${query}` }];
  });
}

async function askForConfirmation(
  { db, settings }: Context,
  locale: Locale,
  identity: VerifiedIdentity,
): Promise<Html> {
  const texts = DELETION_TEXTS[locale];
  const userId = await findIdentityOwner(db, identity);
  if (!userId) return renderFailure(texts, texts.noAccount);
  const { displayName } = await getUser(db, settings, userId);
  const expires = Date.now() + CONFIRMATION_LIFETIME_MS;
  const signature = computeSignature(settings, buildConfirmationMessage(userId, expires));
  return renderConfirmation(texts, displayName, { userId, expires, signature });
}

export async function showStart(context: Context, locale: Locale): Promise<Html> {
  return renderStart(DELETION_TEXTS[locale], buildProviderLinks(context));
}

export async function submitEmail(context: Context, locale: Locale, email: string): Promise<Html> {
  await sendEmailCode(context, email, locale);
  return renderCodeForm(DELETION_TEXTS[locale], email);
}

export async function submitCode(
  context: Context,
  locale: Locale,
  emailCode: EmailCode,
): Promise<Html> {
  try {
    return await askForConfirmation(context, locale, await verifyEmailIdentity(context, emailCode));
  } catch (error) {
    if (!(error instanceof RefusalError) || error.refusal !== accountRefusals.invalidCode)
      throw error;
    return renderCodeForm(DELETION_TEXTS[locale], emailCode.email, error.refusal.message[locale]);
  }
}

export async function submitProviderToken(
  context: Context,
  locale: Locale,
  provider: IdentityProvider,
  { id_token: idToken, state: nonce }: { id_token?: string; state: string },
): Promise<Html> {
  const texts = DELETION_TEXTS[locale];
  if (!idToken) return renderFailure(texts, texts.expired);
  return askForConfirmation(
    context,
    locale,
    await verifyIdentityToken(context, provider, { idToken, nonce }),
  );
}

export async function submitConfirmation(
  context: Context,
  locale: Locale,
  { userId, expires, signature }: Confirmation,
): Promise<Html> {
  const texts = DELETION_TEXTS[locale];
  const isAuthentic = isSignatureValid(
    context.settings,
    buildConfirmationMessage(userId, expires),
    signature,
  );
  if (!isAuthentic || expires < Date.now()) return renderFailure(texts, texts.expired);
  await deleteAccount(context, userId);
  return html`<p role="status">${texts.deleted}</p>`;
}

import type { IdentityProvider } from '@traction/core/api/auth';
import { html, type Html } from '../../http/html';
import { deletionPageRoutes, DELETION_PATH, type Confirmation } from './routes';
import type { DeletionTexts } from './texts';

export interface ProviderLink {
  provider: IdentityProvider;
  url: string;
}

export function renderStart(texts: DeletionTexts, providerLinks: ProviderLink[]): Html {
  return html`
    <p>${texts.effects}</p>
    <p>${texts.subscription}</p>
    <p>${texts.inApp}</p>
    ${providerLinks.map(({ provider, url }) => html`<a class="button" href="${url}">${texts[provider]}</a>`)}
    <form method="post" action="${deletionPageRoutes.submitEmail.path}">
      <label
        >${texts.email} <input name="email" type="email" autocomplete="email" required
      /></label>
      <button>${texts.sendCode}</button>
    </form>
    <p><a href="/legal/contact">${texts.contact}</a></p>
  `;
}

export function renderCodeForm(texts: DeletionTexts, email: string, error = ''): Html {
  return html`
    <form method="post" action="${deletionPageRoutes.submitCode.path}">
      <p role="alert">${error}</p>
      <input name="email" type="hidden" value="${email}" />
      <label
        >${texts.code} <input name="code" inputmode="numeric" autocomplete="one-time-code" required
      /></label>
      <button>${texts.continue}</button>
    </form>
  `;
}

export function renderConfirmation(
  texts: DeletionTexts,
  displayName: string,
  confirmation: Confirmation,
): Html {
  const hiddenInputs = Object.entries(confirmation).map(
    ([name, value]) => html`<input name="${name}" type="hidden" value="${String(value)}" />`,
  );
  return html`
    <h2>${displayName}</h2>
    <p>${texts.effects}</p>
    <p>${texts.subscription}</p>
    <form method="post" action="${deletionPageRoutes.submitConfirmation.path}">
      ${hiddenInputs}
      <button>${texts.confirm}</button>
    </form>
  `;
}

export function renderFailure(texts: DeletionTexts, message: string): Html {
  return html`<p role="alert">${message}</p>
    <a class="button" href="${DELETION_PATH}">${texts.restart}</a>`;
}

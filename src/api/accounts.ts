import { accountRoutes } from '@traction/core/api/accounts';
import { authRoutes, signInRoutes, type IdentityProvider } from '@traction/core/api/auth';
import { legalRoutes, type LegalPage } from '@traction/core/api/legal';
import { buildRouteUrl } from '@traction/core/api/route';
import { useAccount } from '../context/AccountContext';
import { useAuth } from '../context/AuthContext';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useAsyncAction, type AsyncAction } from '../utils/useAsyncAction';

export function useSignIn(): AsyncAction<IdentityProvider | 'guest'> {
  const { identity } = useServices();
  const { api, signIn } = useAuth();
  return useAsyncAction(async method => {
    if (method === 'guest') {
      const { token } = await api.call(authRoutes.createGuestToken, {});
      return signIn({ token, user: null });
    }
    const credential = await identity.requestCredential(method);
    if (credential) await signIn(await api.call(signInRoutes[method], { body: credential }));
  });
}

export function useSignOutEverywhere(): AsyncAction<void> {
  const { api, signOut } = useAuth();
  return useAsyncAction(async () => {
    await api.call(authRoutes.revokeAllTokens, {});
    await signOut();
  });
}

/** Deletes the account on the server, then everything that it stored on this phone. */
export function useDeleteAccount(): AsyncAction<void> {
  const { api, signOut } = useAuth();
  const { store, queue } = useAccount();
  return useAsyncAction(async () => {
    await api.call(accountRoutes.deleteAccount, {});
    queue.stop();
    await store.destroy();
    await signOut();
  });
}

export function useExportAccount(): AsyncAction<void> {
  const { api } = useAuth();
  const { queue } = useAccount();
  const { sharing } = useServices();
  return useAsyncAction(async () => {
    await queue.flush();
    const content = JSON.stringify(await api.call(accountRoutes.exportAccount, {}), null, 2);
    await sharing.shareFile({
      name: 'traction-export.json',
      mimeType: 'application/json',
      content,
      encoding: 'utf8',
    });
  });
}

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { system, network } = useServices();
  const { locale } = usePreferences().preferences;
  return useAsyncAction((page: LegalPage) =>
    system.openUrl(
      network.apiUrl +
        buildRouteUrl(legalRoutes.getLegalPage, { params: { page }, query: { locale } }),
    ),
  ).run;
}

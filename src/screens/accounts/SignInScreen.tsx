import { IDENTITY_PROVIDERS, signInRoutes, type IdentityProvider } from '@traction/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

/** The first screen of a fresh install. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { identity } = useServices();
  const { api, signIn } = useAuth();
  const { showError } = useToast();

  async function signInWithProvider(provider: IdentityProvider): Promise<void> {
    try {
      const credential = await identity.requestCredential(provider);
      if (credential) await signIn(await api.call(signInRoutes[provider], { body: credential }));
    } catch (error) {
      showError(error, () => signInWithProvider(provider));
    }
  }

  return (
    <ScrollScreen title={t('common.appName')}>
      {IDENTITY_PROVIDERS.map(provider => (
        <Button
          key={provider}
          label={t(`accounts.signIn.${provider}`)}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
    </ScrollScreen>
  );
}

import {
  accountRoutes,
  SIGN_IN_METHODS,
  type EmailCode,
  type SignInMethod,
} from '@traction/core/api/accounts';
import type { IdentityProvider } from '@traction/core/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { EmailCodeSheet } from '../../components/accounts/EmailCodeSheet';
import { CheckIcon } from '../../components/icons/CheckIcon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../utils/useAsyncAction';

/** Shows the linked sign-in methods, and links another. */
export function SignInMethodsScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useAuth();
  const { identity } = useServices();
  const query = useApiQuery(accountRoutes.listIdentities, {});
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  const providerLink = useAsyncAction(async (provider: IdentityProvider) => {
    const body = await identity.requestCredential(provider);
    if (!body) return;
    await api.call(accountRoutes.linkProvider, { params: { provider }, body });
    await query.refetch();
  });

  async function linkEmail(body: EmailCode): Promise<void> {
    await api.call(accountRoutes.linkEmail, { body });
    await query.refetch();
    setIsEmailOpen(false);
  }

  function renderMethod(method: SignInMethod): ReactElement {
    const title = t(`settings.signInMethods.${method}`);
    const linkedIdentity = query.data?.items.find(({ provider }) => provider === method);
    if (linkedIdentity) {
      const tag = (
        <Tag icon={CheckIcon} color="action" label={t('settings.signInMethods.linked')} />
      );
      return (
        <ListRow
          key={method}
          title={title}
          subtitle={linkedIdentity.email ?? undefined}
          trailing={tag}
        />
      );
    }
    const startLink = () => (method === 'email' ? setIsEmailOpen(true) : providerLink.run(method));
    return (
      <ListRow
        key={method}
        title={title}
        subtitle={t('settings.signInMethods.notLinked')}
        onPress={startLink}
      />
    );
  }

  return (
    <ScrollScreen title={t('settings.signInMethods.title')}>
      <Text color="quiet">{t('settings.signInMethods.message')}</Text>
      <QueryView query={query} skeletonHeights={[180]}>
        {() => <ListGroup>{SIGN_IN_METHODS.map(renderMethod)}</ListGroup>}
      </QueryView>
      {isEmailOpen && (
        <EmailCodeSheet
          title={t('accounts.email.linkTitle')}
          onSubmit={linkEmail}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}

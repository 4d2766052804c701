import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PullUpIcon } from '../components/icons/PullUpIcon';
import { ScrollScreen } from '../components/Screen';
import { useAuth } from '../context/AuthContext';

/** What a guest sees instead of a screen or an action that needs an account. */
export function SignInPromptScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon={PullUpIcon}
        title={t('common.guest.title')}
        message={t('common.guest.message')}
        action={{ label: t('common.guest.action'), onPress: signOut }}
      />
    </ScrollScreen>
  );
}

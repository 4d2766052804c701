import { buildAppLink } from '@traction/core/links';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PullUpIcon } from '../components/icons/PullUpIcon';
import { ScrollScreen } from '../components/Screen';
import { useAuth } from '../context/AuthContext';
import { deferLink } from '../navigation/links';
import type { StackParams } from '../navigation/types';
import { useStackNavigation } from '../navigation/useStackNavigation';

/** What a guest sees instead of a screen or an action that needs an account. */
export function SignInPromptScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const navigation = useStackNavigation();

  /** Returns to Sign-in. The place that the guest had open reopens afterwards. */
  function leaveGuestMode(): void {
    const placeRoute = navigation.getState().routes.find(({ name }) => name === 'Place');
    if (placeRoute) {
      const { placeId } = placeRoute.params as StackParams['Place'];
      deferLink(buildAppLink('places', placeId));
    }
    void signOut();
  }

  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon={PullUpIcon}
        title={t('common.guest.title')}
        message={t('common.guest.message')}
        action={{ label: t('common.guest.action'), onPress: leaveGuestMode }}
      />
    </ScrollScreen>
  );
}

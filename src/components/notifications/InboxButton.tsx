import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../api/notifications';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { IconButton } from '../IconButton';
import { BellIcon } from '../icons/BellIcon';

/** The header button that opens the inbox and shows the unread count. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={BellIcon}
      label={
        count > 0 ? t('notifications.inbox.withUnread', { count }) : t('notifications.inbox.title')
      }
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

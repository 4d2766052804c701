import { useIsFocused } from '@react-navigation/native';
import { notificationRoutes, type InboxItem } from '@traction/core/api/notifications';
import { INBOX_LINK } from '@traction/core/notices/notice';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useMarkInboxRead } from '../../api/notifications';
import { EmptyState } from '../../components/EmptyState';
import { BellIcon } from '../../components/icons/BellIcon';
import { PagedList } from '../../components/List';
import { InboxRow } from '../../components/notifications/InboxRow';
import { Screen } from '../../components/Screen';
import { openLink } from '../../navigation/links';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** Marks `items` as read, and returns the ids of those that were unread during this visit. */
function useNewItemIds(items: InboxItem[] | undefined): Set<string> {
  const isFocused = useIsFocused();
  const markInboxRead = useMarkInboxRead();
  const [newItemIds, setNewItemIds] = useState(new Set<string>());

  useEffect(() => {
    const unreadItems = items?.filter(item => !item.isRead) ?? [];
    const [newestItem] = unreadItems;
    if (!isFocused || !newestItem) return;
    setNewItemIds(ids => new Set([...ids, ...unreadItems.map(item => item.id)]));
    markInboxRead(newestItem.createdAt);
  }, [items, isFocused, markInboxRead]);

  return newItemIds;
}

/** The athlete's notices, newest first. */
export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiList(notificationRoutes.listNotifications, { query: {} });
  const newItemIds = useNewItemIds(query.data?.items);
  const empty = (
    <EmptyState
      icon={BellIcon}
      title={t('notifications.inbox.emptyTitle')}
      message={t('notifications.inbox.emptyMessage')}
      action={{
        label: t('notifications.inbox.emptyAction'),
        onPress: () => navigation.navigate('AthleteSearch'),
      }}
    />
  );
  return (
    <Screen title={t('notifications.inbox.title')}>
      <PagedList
        query={query}
        gap={space.x2}
        empty={empty}
        getKey={item => item.id}
        renderItem={item => (
          <InboxRow
            item={item}
            isNew={newItemIds.has(item.id)}
            onPress={item.link === INBOX_LINK ? undefined : () => openLink(item.link)}
          />
        )}
      />
    </Screen>
  );
}

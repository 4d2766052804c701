import type { NotificationKind } from '@traction/core/api/notificationPayload';
import type { InboxItem } from '@traction/core/api/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space, type ColorName } from '../../theme';
import { TierEmblem } from '../arena/TierEmblem';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { CalendarIcon } from '../icons/CalendarIcon';
import type { Icon } from '../icons/IconFrame';
import { PersonAddIcon } from '../icons/PersonAddIcon';
import { PinIcon } from '../icons/PinIcon';
import { ShieldIcon } from '../icons/ShieldIcon';
import { VideoIcon } from '../icons/VideoIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const ICON_SIZE = 40;

const KIND_STYLES: Record<NotificationKind, { icon: Icon; color: ColorName }> = {
  record: { icon: VideoIcon, color: 'record' },
  contribution: { icon: PinIcon, color: 'action' },
  follow: { icon: PersonAddIcon, color: 'action' },
  event: { icon: CalendarIcon, color: 'data' },
  enforcement: { icon: ShieldIcon, color: 'destructive' },
};

interface Props {
  item: InboxItem;
  isNew: boolean;
  onPress?(): void;
}

function NoticeIcon({ item }: Pick<Props, 'item'>): ReactElement {
  if (item.follower) return <Avatar athlete={item.follower} size={ICON_SIZE} />;
  if (item.tier) return <TierEmblem tier={item.tier} size={ICON_SIZE} />;
  return <IconTile {...KIND_STYLES[item.kind]} size={ICON_SIZE} />;
}

/** One notice of the inbox. */
export function InboxRow({ item, isNew, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText, formatRelativeTime } = useFormatters();
  const age = formatRelativeTime(item.createdAt);
  return (
    <Card barColor={isNew ? 'notice' : undefined} onPress={onPress}>
      <Row $gap={space.x3} $align="flex-start">
        <NoticeIcon item={item} />
        <Column $fill $gap={2}>
          <Text variant="bodyStrong">{localizeText(item.title)}</Text>
          <Text variant="caption" color={isNew ? 'text' : 'quiet'}>
            {localizeText(item.body)}
          </Text>
          <Text variant="micro" color={isNew ? 'notice' : 'quiet'}>
            {isNew ? `${t('notifications.inbox.unread')} · ${age}` : age}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

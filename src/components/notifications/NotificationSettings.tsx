import { notificationRoutes, PUSH_TOPICS, type PushTopic } from '@traction/core/api/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useSetPushTopic } from '../../api/notifications';
import { space } from '../../theme';
import { CalendarIcon } from '../icons/CalendarIcon';
import type { Icon } from '../icons/IconFrame';
import { PersonAddIcon } from '../icons/PersonAddIcon';
import { PinIcon } from '../icons/PinIcon';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Column } from '../Layout';
import { ListGroup, SwitchRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { PushPermissionBanner } from './PushPermissionBanner';

const TOPIC_ICONS: Record<PushTopic, Icon> = {
  records: TrophyIcon,
  followers: PersonAddIcon,
  events: CalendarIcon,
  contributions: PinIcon,
};

/** The push toggles, under a banner when the phone does not allow notifications. */
export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(notificationRoutes.getPushSettings, {});
  const setPushTopic = useSetPushTopic();
  return (
    <Column $gap={space.x3}>
      <PushPermissionBanner />
      <QueryView query={query} skeletonHeights={[248]}>
        {settings => (
          <ListGroup>
            {PUSH_TOPICS.map(topic => (
              <SwitchRow
                key={topic}
                icon={TOPIC_ICONS[topic]}
                title={t(`notifications.topics.${topic}.title`)}
                subtitle={t(`notifications.topics.${topic}.subtitle`)}
                value={settings[topic]}
                onChange={isEnabled => setPushTopic({ topic, isEnabled })}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Column>
  );
}

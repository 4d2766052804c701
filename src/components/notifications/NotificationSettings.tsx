import { notificationRoutes, PUSH_TOPICS, type PushTopic } from '@traction/core/api/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useSetPushTopic } from '../../api/notifications';
import { describeError } from '../../i18n/describeError';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { CalendarIcon } from '../icons/CalendarIcon';
import type { Icon } from '../icons/IconFrame';
import { PersonAddIcon } from '../icons/PersonAddIcon';
import { PinIcon } from '../icons/PinIcon';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Column } from '../Layout';
import { ListGroup, SwitchRow } from '../ListRow';
import { Skeleton } from '../Skeleton';
import { PushPermissionBanner } from './PushPermissionBanner';

const TOPIC_ICONS: Record<PushTopic, Icon> = {
  records: TrophyIcon,
  followers: PersonAddIcon,
  events: CalendarIcon,
  contributions: PinIcon,
};

/** The push toggles, under a banner when the phone does not allow notifications. */
export function NotificationSettings(): ReactElement {
  const { t, i18n } = useTranslation();
  const { data: settings, error, refetch } = useApiQuery(notificationRoutes.getPushSettings, {});
  const setPushTopic = useSetPushTopic();
  return (
    <Column $gap={space.x3}>
      <PushPermissionBanner />
      {!settings && !error && <Skeleton heights={[248]} />}
      {!settings && error && (
        <Banner
          color="data"
          message={describeError(error, i18n)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {settings && (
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
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationCount } from '../../api/moderation';
import { AthleteRecords } from '../../components/arena/AthleteRecords';
import { IconButton } from '../../components/IconButton';
import { FeedIcon } from '../../components/icons/FeedIcon';
import { HeartIcon } from '../../components/icons/HeartIcon';
import { MapIcon } from '../../components/icons/MapIcon';
import { SettingsIcon } from '../../components/icons/SettingsIcon';
import { ShareIcon } from '../../components/icons/ShareIcon';
import { ShieldIcon } from '../../components/icons/ShieldIcon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { formatQueueCount } from '../../components/moderation/formatQueueCount';
import { BadgeCollection } from '../../components/profile/BadgeCollection';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { ScrollScreen } from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { useUser } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';

/** The signed-in athlete's level, records and badges. */
export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { queryClient } = useAccount();
  const moderationCount = useModerationCount();
  const actions = (
    <>
      <IconButton
        icon={SettingsIcon}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon={ShareIcon}
        label={t('profile.share')}
        variant="primary"
        onPress={() => navigation.navigate('Story', { kind: 'profile' })}
      />
    </>
  );

  return (
    <ScrollScreen
      eyebrow={t('profile.eyebrow')}
      title={t('common.tabs.profile')}
      actions={actions}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ProfileCard athlete={user} />
      <ListGroup>
        {user.role === 'moderator' && (
          <ListRow
            icon={ShieldIcon}
            color="notice"
            title={t('profile.moderation')}
            subtitle={t('profile.waiting', { amount: formatQueueCount(moderationCount) })}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <ListRow
          icon={FeedIcon}
          title={t('feed.ownActivity')}
          onPress={() => navigation.navigate('Activities', { userId: user.id })}
        />
        <ListRow
          icon={HeartIcon}
          title={t('profile.favorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
        <ListRow
          icon={MapIcon}
          title={t('profile.submissions')}
          onPress={() => navigation.navigate('Submissions')}
        />
      </ListGroup>
      <AthleteRecords userId={user.id} />
      <BadgeCollection userId={user.id} />
    </ScrollScreen>
  );
}

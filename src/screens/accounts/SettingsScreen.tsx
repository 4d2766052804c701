import { LEGAL_PAGES } from '@traction/core/api/legal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLegalPage } from '../../api/accounts';
import { AccountDataRows } from '../../components/accounts/AccountDataRows';
import { PreferenceFields } from '../../components/accounts/PreferenceFields';
import { SignOutRows } from '../../components/accounts/SignOutRows';
import { BlockIcon } from '../../components/icons/BlockIcon';
import { DocumentIcon } from '../../components/icons/DocumentIcon';
import { HeartIcon } from '../../components/icons/HeartIcon';
import { LockIcon } from '../../components/icons/LockIcon';
import { MailIcon } from '../../components/icons/MailIcon';
import { PersonIcon } from '../../components/icons/PersonIcon';
import { RefreshIcon } from '../../components/icons/RefreshIcon';
import { ShieldIcon } from '../../components/icons/ShieldIcon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { SubscriptionRow } from '../../components/pro/SubscriptionRow';
import { WhereaboutsSetting } from '../../components/safety/WhereaboutsSetting';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useQueueEntries } from '../../context/AccountContext';
import { useUser } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';

const LEGAL_ICONS = { terms: DocumentIcon, privacy: ShieldIcon, contact: MailIcon };

/** The account, preferences, notifications, privacy and legal pages. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const queuedCount = useQueueEntries().length;
  const openLegalPage = useOpenLegalPage();
  return (
    <ScrollScreen title={t('settings.title')}>
      <ListGroup>
        <ListRow
          icon={PersonIcon}
          title={t('accounts.profile.edit')}
          subtitle={displayName}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <SubscriptionRow />
        <ListRow
          icon={LockIcon}
          title={t('settings.signInMethods.title')}
          onPress={() => navigation.navigate('SignInMethods')}
        />
      </ListGroup>
      <PreferenceFields />
      <SectionLabel title={t('settings.notifications')} />
      <NotificationSettings />
      <SectionLabel title={t('settings.safety')} />
      <ListGroup>
        <WhereaboutsSetting />
        <ListRow
          icon={BlockIcon}
          title={t('settings.blockedAthletes')}
          onPress={() => navigation.navigate('BlockedAthletes')}
        />
      </ListGroup>
      <SectionLabel title={t('settings.data.title')} />
      <ListGroup>
        <ListRow
          icon={RefreshIcon}
          title={t('settings.queue.title')}
          subtitle={
            queuedCount > 0
              ? t('settings.queue.count', { count: queuedCount })
              : t('settings.queue.empty')
          }
          onPress={() => navigation.navigate('OfflineQueue')}
        />
      </ListGroup>
      <AccountDataRows />
      <SectionLabel title={t('settings.about')} />
      <ListGroup>
        {LEGAL_PAGES.map(page => (
          <ListRow
            key={page}
            icon={LEGAL_ICONS[page]}
            color="data"
            title={t(`settings.legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
        <ListRow
          icon={HeartIcon}
          color="data"
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <SignOutRows />
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLegalPage } from '../../api/accounts';
import { AccountDataRows } from '../../components/accounts/AccountDataRows';
import { SignOutRows } from '../../components/accounts/SignOutRows';
import { Banner } from '../../components/Banner';
import { ShieldIcon } from '../../components/icons/ShieldIcon';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useUser } from '../../context/AuthContext';
import { useFormatters } from '../../i18n/format';

/** Replaces the app for a suspended account, with the moderator's reason. */
export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const { suspensionReason } = useUser();
  const openLegalPage = useOpenLegalPage();
  return (
    <ScrollScreen eyebrow={t('common.appName')} title={t('accounts.suspended.title')}>
      <Text color="quiet">{t('accounts.suspended.message')}</Text>
      <Banner
        icon={ShieldIcon}
        title={t('accounts.suspended.reason')}
        message={formatReason(suspensionReason)}
        action={{ label: t('accounts.suspended.contest'), onPress: () => openLegalPage('contact') }}
      />
      <SectionLabel title={t('settings.data.title')} />
      <AccountDataRows />
      <SignOutRows />
    </ScrollScreen>
  );
}

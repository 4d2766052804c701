import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AuthContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { BoltIcon } from '../icons/BoltIcon';
import { ListRow } from '../ListRow';

/** The Settings row that shows the state of Pro and opens the Paywall. */
export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isPro, proExpiresAt } = useUser();
  const navigation = useStackNavigation();
  return (
    <ListRow
      icon={BoltIcon}
      title={t('pro.title')}
      subtitle={
        isPro && proExpiresAt
          ? t('pro.activeUntil', { date: formatDate(proExpiresAt) })
          : t('pro.summary')
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/Screen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScrollScreen title={t('common.tabs.profile')}>{null}</ScrollScreen>;
}

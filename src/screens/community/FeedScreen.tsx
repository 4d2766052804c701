import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/Screen';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScrollScreen title={t('common.tabs.feed')}>{null}</ScrollScreen>;
}
